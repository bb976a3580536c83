import { embedded, instant } from '@video-stamp/model';
import selfTest from '../fixtures/self-test-v1.json';

const PICTURE = { uri: 'data:image/png;base64,', width: 400, height: 300 };

/** Reads every file as one photo, shot in 2023. A test gives `render` its behaviour. */
export const engine = {
  inspect: async () => ({
    kind: 'image',
    codec: 'heic',
    width: 4032,
    height: 3024,
    bytes: 2_000_000,
    capture: embedded(instant(Date.UTC(2023, 4, 26, 19, 11, 14))),
    hasLocation: false,
    mayBeTransparent: false,
  }),
  frame: async () => PICTURE,
  sprite: async () => ({ ...PICTURE, height: 50, bleed: 4 }),
  design: async () => ({ ...PICTURE, extent: { x: 0.3, y: 0.35, width: 0.4, height: 0.3 } }),
  mark: async () => ({ tile: PICTURE, size: { width: 120, height: 90 } }),
  inspectSound: async () => ({ codec: 'mp3', durationMs: 10_000 }),
  sha256: async () => 'ab'.repeat(32),
  userAgent: async () => selfTest.report.userAgent,
  selfTest: async () => selfTest.report,
  render: jest.fn(),
};
