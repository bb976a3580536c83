import { describe, expect, test } from 'vitest';
import { makeClip } from '../support/fixtures';
import { useEngine } from '../support/useEngine';

describe.each(['worker', 'webview-ios16'] as const)('on %s', (host) => {
  const app = useEngine({ host });

  test('4:2:2 HEVC is refused by its profile, not as damage', async () => {
    const args = ['-c:v', 'libx265', '-x265-params', 'log-level=none', '-pix_fmt', 'yuv422p10le'];
    const source = makeClip({ name: 'clip.mov', size: '64x64', seconds: 0.1, audio: null, args });
    const problem = { code: 'no-decoder', values: { format: 'HEVC', profile: expect.stringMatching(/^\w{4}\.4\./) } };
    await expect(app.stamp(source, [])).rejects.toMatchObject({ problem });
  });
});
