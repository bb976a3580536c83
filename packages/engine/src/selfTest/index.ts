import { choosePaths, describeError, type SelfTestCheck, type SelfTestReport } from '@video-stamp/model';
import { openInput } from '../clip/input';
import type { Context } from '../context';
import { loadFillIn } from '../loadFillIn';
import { readBack } from '../video/check/readBack';
import { withoutPreview } from '../video/preview';
import { testLargestCanvas } from './canvas';
import { testHdr } from './hdr';
import { testSound } from './sound';
import { encodeTestCard } from './testCard';

type CheckName = keyof SelfTestReport['checks'];

/** Like 1080, neither side is a multiple of 16. It is large enough for a phone to use its hardware. */
const SIZE = { width: 1000, height: 600 };
const ENCODERS = { encoder: 'default', alignedEncoder: 'aligned', softwareEncoder: 'software' } as const;

async function runChecks(context: Context): Promise<SelfTestReport> {
  const { io, signal } = context;
  const startMs = performance.now();
  const checks: Partial<Record<CheckName, SelfTestCheck>> = {};
  const report = (): SelfTestReport => ({
    userAgent: navigator.userAgent,
    tookMs: Math.round(performance.now() - startMs),
    checks,
  });

  async function check(name: CheckName, test: () => Promise<string> | string): Promise<boolean> {
    signal.throwIfAborted();
    try {
      checks[name] = { passed: true, detail: await test() };
    } catch (error) {
      checks[name] = { passed: false, detail: describeError(error) };
    }
    return checks[name].passed;
  }

  let card: Awaited<ReturnType<typeof encodeTestCard>> | undefined;
  for (const [name, way] of Object.entries(ENCODERS)) {
    if (card) break;
    await check(name as CheckName, async () => {
      card = await encodeTestCard({ size: SIZE, frameRate: 30, bitrate: 4e6, way }, context);
      return `H.264, ${SIZE.width} × ${SIZE.height}`;
    });
  }
  for (const pixels of ['planes', 'canvas'] as const) {
    await check(pixels, async () => {
      if (!card) throw new Error('no encoder made a clip to read');
      using input = openInput(card.file);
      const fault = await readBack((await input.getPrimaryVideoTrack())!, card.samples, SIZE, { pixels });
      if (fault) throw new Error(fault);
      return 'the pictures match';
    });
  }
  if (!(await check('sound', () => testSound(io)))) {
    await check('softwareSound', () => loadFillIn('aacEncoder', io).then(() => testSound(io)));
  }
  await check('hdr', () => testHdr(choosePaths(report()).pixels, io));
  await check('largestCanvas', testLargestCanvas);
  return report();
}

export const selfTest = (_: unknown, context: Context): Promise<SelfTestReport> =>
  withoutPreview(() => runChecks(context));
