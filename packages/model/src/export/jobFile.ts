import Joi from 'joi';
import { editSchema } from '../edit/schema';
import type { EditSpec } from '../edit/types';
import { validate } from '../validate';
import { DEFAULT_EXPORT, QUALITIES, RESOLUTIONS, type ExportOptions } from './job';

/** A job as people write it for `video-stamp render`. */
export type JobFile = { sources: [string, ...string[]]; output: string; edit: EditSpec; export: ExportOptions };

const jobFileSchema = Joi.object<JobFile>({
  sources: Joi.array().items(Joi.string()).length(1).required(),
  output: Joi.string().required(),
  edit: editSchema.default(),
  export: Joi.object({
    resolution: Joi.valid(...RESOLUTIONS).default(DEFAULT_EXPORT.resolution),
    quality: Joi.valid(...QUALITIES).default(DEFAULT_EXPORT.quality),
    keepLocation: Joi.boolean().default(DEFAULT_EXPORT.keepLocation),
  }).default(),
}).label('job');

export const parseJobFile = (value: unknown, nowMs: number): JobFile => validate(jobFileSchema, value, { nowMs });
