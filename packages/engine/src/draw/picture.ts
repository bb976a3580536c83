import type { Picture } from '../api';

export async function toPicture(canvas: OffscreenCanvas, type: 'image/png' | 'image/jpeg'): Promise<Picture> {
  const blob = await canvas.convertToBlob({ type, quality: 0.88 });
  return { uri: new FileReaderSync().readAsDataURL(blob), width: canvas.width, height: canvas.height };
}
