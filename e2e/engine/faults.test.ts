import { expect, test } from 'vitest';
import { engineWith, expectSamePictures, recoding } from '../support/faults';
import { BT709, makeClip } from '../support/fixtures';
import { soundOf } from '../support/readers';
import { peak } from '../support/sound';

test('an encoder that gives black frames is passed over, and the size is kept', async () => {
  const { render } = await engineWith({ kind: 'black' });
  const source = makeClip({ size: '328x180', seconds: 0.5, args: BT709 });
  const { outputUri } = await render(recoding(source));
  expectSamePictures(outputUri, source);
});

test('a sound encoder that gives silence is passed over', async () => {
  const { render } = await engineWith({ kind: 'silence' });
  const source = makeClip({ name: 'clip.mov', size: '160x96', seconds: 0.5, audio: 'pcm_s16le' });
  const { outputUri } = await render(recoding(source));
  expect(peak(soundOf(outputUri))).toBeGreaterThan(0.1);
});
