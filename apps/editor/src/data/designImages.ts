import { CENTRED, designOfLayer, imagesOf, mapImages, ProblemError, type Design, type Size } from '@video-stamp/model';
import { engine } from '../platform/engine';
import { files } from '../platform/files';

export const base64Of = ({ uri }: { uri: string }): string => uri.slice(uri.indexOf(',') + 1);

/** The design as a PNG in base64. Throws if one of its images cannot be drawn. */
export async function drawDesign(design: Design, within: Size): Promise<string> {
  return base64Of(await engine.design({ design, within }));
}

/** The size of a design's mark, in fractions of its canvas. */
export async function measureDesign(design: Design): Promise<Size> {
  return (await engine.design({ design, within: { width: 64, height: 64 } })).extent;
}

/** The design with a copy of each image at `pathFor`. A copy that is there and whole is not made again. */
export async function copyImages(design: Design, pathFor: (uri: string) => string): Promise<Design> {
  const paths = new Map(imagesOf(design).map((uri) => [uri, pathFor(uri)]));
  for (const [uri, path] of paths) {
    const bytes = await files.size(uri);
    if (bytes === null) throw new ProblemError('mark-image-missing');
    if (bytes !== (await files.size(path))) await files.copy(uri, path);
  }
  return mapImages(design, (uri) => paths.get(uri)!);
}

export const drawImage = (imageUri: string, within: Size): Promise<string> =>
  drawDesign(designOfLayer({ kind: 'image', ...CENTRED, size: 1, imageUri }), within);

/** Decodes the image, since a damaged one can have a sound header. */
export async function checkImage(imageUri: string): Promise<void> {
  await drawImage(imageUri, { width: 64, height: 64 });
}
