import { guard, prototypesOf } from '../patch';

const MAX_AREA = 4096 * 4096;

function checkArea(source: unknown): void {
  if (!prototypesOf('OffscreenCanvas', 'HTMLCanvasElement').includes(Object.getPrototypeOf(source ?? {}) as object))
    return;
  const { width, height } = source as OffscreenCanvas;
  if (width * height > MAX_AREA) {
    throw new DOMException(`Canvas area exceeds the maximum limit (width * height > ${MAX_AREA})`, 'InvalidStateError');
  }
}

/**
 * WebKit hands out a context for a canvas that is too large, and lets it be drawn on. Only the pixels are never there,
 * so here every way to get at them throws.
 */
export function limitCanvases(): void {
  for (const canvas of prototypesOf('OffscreenCanvas', 'HTMLCanvasElement')) {
    for (const name of ['convertToBlob', 'transferToImageBitmap', 'toBlob', 'toDataURL'])
      guard(canvas, name, checkArea);
  }
  for (const context of prototypesOf('OffscreenCanvasRenderingContext2D', 'CanvasRenderingContext2D')) {
    guard(context, 'getImageData', (receiver) => checkArea((receiver as CanvasRenderingContext2D).canvas));
    for (const name of ['drawImage', 'createPattern']) guard(context, name, (_, [source]) => checkArea(source));
  }
  guard(self, 'createImageBitmap', (_, [source]) => checkArea(source));
  self.VideoFrame = new Proxy(VideoFrame, {
    construct(target, args: unknown[]) {
      checkArea(args[0]);
      return Reflect.construct(target, args) as VideoFrame;
    },
  });
}
