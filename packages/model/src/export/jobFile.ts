import Joi from 'joi';
import { extensionOf } from '../batch/fileNames';
import { stampsOf } from '../edit/overlays';
import { editSchema } from '../edit/schema';
import type { EditSpec, StampStyle } from '../edit/types';
import { BLUR_RADIUS_RANGE, type BlurLayer } from '../image/blurs';
import { LANGUAGES, type Language } from '../language';
import { ProblemError } from '../problem';
import { SLIDE_COUNT, SLIDE_MS, slideshowSchema, type Slideshow } from '../slideshow/settings';
import { customTimeFault } from '../time/customTime';
import { SECOND_MS } from '../units';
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
  sources: Joi.array().items(Joi.string()).min(1).max(SLIDE_COUNT.max).required(),
  slideshow: slideshowSchema.when('sources', { is: Joi.array().min(SLIDE_COUNT.min), then: Joi.object().default() }),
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

/** 1973 in seconds, and the second day of 1970 in milliseconds. */
const LEAST_EPOCH_SECONDS = 1e8;

/** A time given in seconds would be stamped as a day in January 1970. */
const isInSeconds = ({ source, customEpochMs = 0 }: StampStyle, nowMs: number): boolean =>
  source !== 'fileTime' && customEpochMs >= LEAST_EPOCH_SECONDS && !customTimeFault(customEpochMs * SECOND_MS, nowMs);

export function parseJobFile(value: unknown, nowMs: number): JobFile {
  const job = validate(jobFileSchema, value, { nowMs });
  const invalid = (detail: string): ProblemError => new ProblemError('invalid-edit', { detail });
  const stray = job.edit.blurs.findIndex(startsOutside);
  if (stray >= 0) throw invalid(`"edit.blurs[${stray}]" lies outside the picture; give its place in fractions of it`);
  const wide = job.edit.blurs.findIndex((blur) => blur.shape !== 'box' && blur.radius > BLUR_RADIUS_RANGE.max);
  if (wide >= 0) throw invalid(`"edit.blurs[${wide}].radius" must be less than or equal to ${BLUR_RADIUS_RANGE.max}`);
  if (stampsOf(job.edit).some(({ style }) => isInSeconds(style, nowMs)))
    throw invalid('"customEpochMs" seems to be in seconds; multiply it by 1000');
  if (!job.slideshow) return job;
  if (job.sources.length < SLIDE_COUNT.min)
    throw invalid(`"sources" must hold at least ${SLIDE_COUNT.min} photos for a slideshow`);
  if (extensionOf(job.output) !== '.mp4')
    throw invalid('several "sources" make one slideshow, so "output" must end in .mp4; else give each its own job');
  const { durationsMs = job.sources.map(() => SLIDE_MS.usual) } = job.slideshow as Partial<Slideshow>;
  if (durationsMs.length !== job.sources.length)
    throw invalid('"slideshow.durationsMs" must have one length for each source');
  return { ...job, slideshow: { ...job.slideshow, durationsMs } };
}
