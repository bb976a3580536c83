import Joi from 'joi';
import { colour } from '../edit/fields';
import type { Size } from '../geometry/shapes';

export const SLIDE_COUNT = { min: 2, max: 100 } as const;
export const SLIDE_MS = { min: 500, max: 10_000, usual: 2000 } as const;
export const MUSIC_FADE_MS = 2000;

const ASPECT_SIZES = {
  square: { width: 1080, height: 1080 },
  portrait: { width: 1080, height: 1920 },
  landscape: { width: 1920, height: 1080 },
  r16_9: { width: 1920, height: 1080 },
  r4_3: { width: 1440, height: 1080 },
} as const;
export type Aspect = keyof typeof ASPECT_SIZES;

/** The ones to offer: `r16_9` is another name for `landscape`. */
export const ASPECTS = ['landscape', 'portrait', 'square', 'r4_3'] as const;

export const sizeOfAspect = (aspect: Aspect): Size => ASPECT_SIZES[aspect];

export type SlideLook = Readonly<{ aspect: Aspect; letterboxColor: string }>;

export type SlideshowSettings = SlideLook &
  Readonly<{
    musicUri?: string;
    musicOffsetMs: number;
    /** Each lap starts again at the offset. Without it, short music ends in silence. */
    musicLoop: boolean;
    fadeOut: boolean;
  }>;

export const DEFAULT_SLIDESHOW: SlideshowSettings = {
  aspect: 'landscape',
  letterboxColor: '#000000',
  musicOffsetMs: 0,
  musicLoop: false,
  fadeOut: false,
};

/** A new slideshow is upright if most of its photos are, so that they fill the frame. */
export function slideshowFor(photos: readonly Size[]): SlideshowSettings {
  const upright = photos.filter(({ width, height }) => height > width).length;
  return 2 * upright > photos.length ? { ...DEFAULT_SLIDESHOW, aspect: 'portrait' } : DEFAULT_SLIDESHOW;
}

/** `durationsMs` has one length for each source. */
export type Slideshow = SlideshowSettings & Readonly<{ durationsMs: readonly number[] }>;

export const slideshowSchema = Joi.object<Slideshow>({
  durationsMs: Joi.array().items(Joi.number().min(SLIDE_MS.min).max(SLIDE_MS.max)),
  aspect: Joi.valid(...Object.keys(ASPECT_SIZES)).default(DEFAULT_SLIDESHOW.aspect),
  letterboxColor: colour.default(DEFAULT_SLIDESHOW.letterboxColor),
  musicUri: Joi.string().empty(null),
  musicOffsetMs: Joi.number().min(0).default(DEFAULT_SLIDESHOW.musicOffsetMs),
  musicLoop: Joi.boolean().default(DEFAULT_SLIDESHOW.musicLoop),
  fadeOut: Joi.boolean().default(DEFAULT_SLIDESHOW.fadeOut),
});
