import Joi from 'joi';
import { editSchema } from '../edit/schema';
import type { EditSpec } from '../edit/types';
import { BLUR_RADIUS_RANGE, type BlurLayer } from '../image/blurs';
import { LANGUAGES, type Language } from '../language';
import { ProblemError } from '../problem';
import { SLIDE_COUNT, SLIDE_MS, slideshowSchema, type Slideshow } from '../slideshow/settings';
import { validate } from '../validate';
import { DEFAULT_EXPORT, QUALITIES, RESOLUTIONS, type Counter, type ExportOptions } from './job';

/** A job as people write it for `video-stamp render`. */
export type JobFile = {
  sources: [string, ...string[]];
  output: string;
  edit: EditSpec;
  slideshow?: Slideshow;
  export: ExportOptions;
  language?: Language;
  counter?: Counter;
  allowLowerResolution?: boolean;
};

const jobFileSchema = Joi.object<JobFile>({
  sources: Joi.array()
    .items(Joi.string())
    .required()
    .when('slideshow', {
      is: Joi.exist(),
      then: Joi.array().min(SLIDE_COUNT.min).max(SLIDE_COUNT.max),
      otherwise: Joi.array()
        .length(1)
        .messages({ 'array.length': '{{#label}} must be one file, unless the job has "slideshow"' }),
    }),
  slideshow: slideshowSchema,
  output: Joi.string().required(),
  edit: editSchema.default(),
  language: Joi.valid(...LANGUAGES),
  counter: Joi.object({
    number: Joi.number().integer().min(1).required(),
    total: Joi.number().integer().min(Joi.ref('number')).required(),
  }),
  allowLowerResolution: Joi.boolean(),
  export: Joi.object({
    resolution: Joi.valid(...RESOLUTIONS).default(DEFAULT_EXPORT.resolution),
    quality: Joi.valid(...QUALITIES).default(DEFAULT_EXPORT.quality),
    keepLocation: Joi.boolean().default(DEFAULT_EXPORT.keepLocation),
  }).default(),
}).label('job');

/** Pixels given in place of fractions would put a blur outside the picture, and leave in sight what it was to hide. */
function startsOutside(blur: BlurLayer): boolean {
  if (blur.shape === 'whole') return false;
  const corners = blur.shape === 'brush' ? blur.points : [[blur.rect.x, blur.rect.y]];
  return corners.every((corner) => Math.max(...corner) > 1);
}

export function parseJobFile(value: unknown, nowMs: number): JobFile {
  const job = validate(jobFileSchema, value, { nowMs });
  const invalid = (detail: string): ProblemError => new ProblemError('invalid-edit', { detail });
  const stray = job.edit.blurs.findIndex(startsOutside);
  if (stray >= 0) throw invalid(`"edit.blurs[${stray}]" lies outside the picture; give its place in fractions of it`);
  const wide = job.edit.blurs.findIndex((blur) => blur.shape !== 'box' && blur.radius > BLUR_RADIUS_RANGE.max);
  if (wide >= 0) throw invalid(`"edit.blurs[${wide}].radius" must be less than or equal to ${BLUR_RADIUS_RANGE.max}`);
  if (!job.slideshow) return job;
  const { durationsMs = job.sources.map(() => SLIDE_MS.usual) } = job.slideshow as Partial<Slideshow>;
  if (durationsMs.length !== job.sources.length)
    throw invalid('"slideshow.durationsMs" must have one length for each source');
  return { ...job, slideshow: { ...job.slideshow, durationsMs } };
}
