import type { Rect } from '@video-stamp/model';
import type { Context2d } from './canvas';

/** Something to paint, in pixels of the upright frame. It paints nothing outside `bounds`. */
export type Drawing = { bounds: Rect; paint(context: Context2d): void };

/** The picture is blurred as far as `mask` covers it. `radius` is in pixels of the frame. A solid mask is just painted. */
export type Blur = { mask: Drawing; radius: number | 'solid' };
