import { BT709, makeClip, makePhoto } from '../../support/fixtures';
import { frameOf, pixels } from '../../support/readers';
import { choose, expect, exportFile, FREE_USER, test } from '../support';
import { openTool } from '../timestampSupport';
import { markWithImage, slideTo } from '../watermarkSupport';

test.use(FREE_USER);

test('4. Grid watermark', async ({ page }) => {
  const clip = makeClip({ picture: 'color=c=black', fps: 5, args: BT709 });
  await markWithImage(page, clip, makePhoto({ name: 'logo.png', picture: 'color=c=white', size: '200x100' }));
  await openTool(page, 'Adjust');
  await slideTo(page, 'Size', 12);
  await slideTo(page, 'Opacity', 40);
  await slideTo(page, 'Rotation', 30);
  await openTool(page, 'Repeat');
  await choose(page, 'Grid');
  const file = await exportFile(page);

  for (const frame of [frameOf(file), frameOf(file, 'last')]) {
    for (let cell = 0; cell < 16; cell++) {
      const crop = `160x90+${160 * (cell % 4)}+${90 * Math.floor(cell / 4)}`;
      const levels = [...pixels(frame, '-crop', crop)].sort((a, b) => a - b);
      // Each part of the frame holds both tiles, which are white at 40% on black, and the gaps between them.
      expect(Math.abs(levels[Math.floor(0.8 * levels.length)] - 0.4 * 255)).toBeLessThan(3);
      expect(levels[Math.floor(0.1 * levels.length)]).toBeLessThan(4);
    }
  }
});
