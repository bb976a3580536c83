import { colourMatrix, type EditSpec } from '@video-stamp/model';
import type { Io } from '../context';
import { blursOf } from '../draw/blurs';
import type { Context2d } from '../draw/canvas';
import type { Overlays } from '../draw/overlays';
import { applyColour } from '../pixels/colour';
import { withBlur } from './blur';
import type { Scene } from './strips';

/**
 * The one place where an edit changes a still picture's pixels, for previews and exports, whole or tile by tile.
 * `framed` is already turned, cropped and scaled.
 */
export async function editedScene(framed: Scene, edit: EditSpec, io: Io, overlays?: Overlays): Promise<Scene> {
  const { size } = framed;
  const matrix = colourMatrix(edit);
  function paintColoured(context: Context2d): void {
    framed.paint(context);
    if (!matrix) return;
    // iPhones have no `context.filter`.
    const image = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
    applyColour(image.data, matrix);
    context.putImageData(image, 0, 0);
  }
  const paintBlurred = (await blursOf(edit, size, io)).reduce(
    (paint, blur) => withBlur(paint, size, blur),
    paintColoured,
  );
  return {
    ...framed,
    paint(context) {
      paintBlurred(context);
      overlays?.paint(context);
    },
  };
}

/** The scene on a ground of one colour. */
export const onGround = (scene: Scene, color: string): Scene => ({
  size: scene.size,
  hasAlpha: false,
  paint(context) {
    context.fillStyle = color;
    context.fillRect(0, 0, scene.size.width, scene.size.height);
    scene.paint(context);
  },
});
