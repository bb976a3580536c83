import Joi from 'joi';
import { SPEEDS } from '../export/stretch';
import { ROTATIONS } from '../geometry/framing';
import { imageKeys } from '../image/schema';
import { stickerSchema, textOverlaySchema, watermarkSchema } from '../mark/schema';
import { problems } from '../messages/problems';
import { CLOCK_ZONES, MAX_SHIFT_MS, NO_CLOCK_FIX, REPEATS } from '../time/clockFix';
import { customTimeFault } from '../time/customTime';
import { formatProblem, STAMP_ZONES } from '../time/format';
import { validate } from '../validate';
import { DEFAULT_STYLE, DEFAULT_TIMESTAMP, EMPTY_EDIT } from './defaults';
import { colour, otherOverlayKeys, otherStyleKeys, placementKeys, region } from './fields';
import { STAMP_FONTS } from './fonts';
import {
  AUDIO_MODES,
  EDIT_VERSION,
  MAX_NOTE_LENGTH,
  MAX_OVERLAYS,
  SIZE_PT_RANGE,
  TIME_SOURCES,
  type EditSpec,
} from './types';

const nowOf = (helpers: Joi.CustomHelpers): number | undefined => helpers.prefs.context?.nowMs as number | undefined;

const customEpochMs = Joi.number().custom((value: number, helpers) =>
  // A stored edit is opened without `nowMs`, so that a device whose clock went back still opens it.
  customTimeFault(value, nowOf(helpers) ?? value)
    ? helpers.message({ custom: '{{#label}} must be between 1970 and one year from now' })
    : value,
);

const format = Joi.string().custom((value: string, helpers) => {
  const problem = formatProblem(value);
  if (!problem) return value;
  // Joi fills in the values, so that the user's text is never read as a template.
  const custom = `{{#label}}: ${problems[problem.code].replace(/{{/g, '{{#')}`;
  return helpers.message({ custom }, problem.values);
});

const style = Joi.object({
  ...otherStyleKeys,
  font: Joi.valid(...STAMP_FONTS).default(DEFAULT_STYLE.font),
  sizePt: Joi.number().min(SIZE_PT_RANGE.min).max(SIZE_PT_RANGE.max).default(DEFAULT_STYLE.sizePt),
  color: colour.default(DEFAULT_STYLE.color),
  shadow: Joi.boolean().default(DEFAULT_STYLE.shadow),
  boxColor: colour.empty(null),
  format: format.default(DEFAULT_STYLE.format),
  zone: Joi.valid(...STAMP_ZONES).default(DEFAULT_STYLE.zone),
  source: Joi.valid(...TIME_SOURCES).default(DEFAULT_STYLE.source),
  customEpochMs: customEpochMs.empty(null).when('source', {
    switch: [
      { is: 'custom', then: Joi.required() },
      { is: 'now', then: Joi.number().default(Joi.ref('$nowMs')) },
    ],
  }),
  running: Joi.boolean().default(DEFAULT_STYLE.running),
  note: Joi.string().max(MAX_NOTE_LENGTH).empty(['', null]),
  showName: Joi.boolean(),
  showCounter: Joi.boolean(),
  showCoordinates: Joi.boolean(),
  markChanged: Joi.boolean(),
}).default();

const timestamp = Joi.object({
  ...otherOverlayKeys,
  kind: Joi.valid('timestamp').required(),
  ...placementKeys(DEFAULT_TIMESTAMP),
  style,
});

const overlay = Joi.alternatives().conditional('.kind', {
  switch: [
    { is: 'timestamp', then: timestamp },
    { is: 'watermark', then: watermarkSchema },
    { is: 'text', then: textOverlaySchema },
    { is: 'sticker', then: stickerSchema },
  ],
  otherwise: Joi.object({ kind: Joi.valid('timestamp', 'watermark', 'text', 'sticker').required() }).unknown(),
});

const clock = Joi.object({
  shiftMs: Joi.number().integer().min(-MAX_SHIFT_MS).max(MAX_SHIFT_MS).default(NO_CLOCK_FIX.shiftMs),
  zone: Joi.valid(...CLOCK_ZONES),
  repeat: Joi.valid(...REPEATS),
}).default();

export const editSchema = Joi.object<EditSpec>({
  version: Joi.valid(EDIT_VERSION).default(EDIT_VERSION),
  clock,
  trimStartMs: Joi.number().min(0).default(EMPTY_EDIT.trimStartMs),
  trimEndMs: Joi.number().greater(Joi.ref('trimStartMs')).empty(null),
  frames: Joi.object({
    first: Joi.number().integer().min(1).required(),
    last: Joi.number().integer().min(Joi.ref('first')).required(),
  }).empty(null),
  rotation: Joi.valid(...ROTATIONS).default(EMPTY_EDIT.rotation),
  crop: region.empty(null),
  speed: Joi.number()
    .min(Math.min(...SPEEDS))
    .max(Math.max(...SPEEDS))
    .default(EMPTY_EDIT.speed),
  audioMode: Joi.valid(...AUDIO_MODES).default(EMPTY_EDIT.audioMode),
  audioUri: Joi.string().empty(null).when('audioMode', { is: 'replace', then: Joi.required() }),
  ...imageKeys,
  overlays: Joi.array().items(overlay).max(MAX_OVERLAYS).default([]),
});

/** Checks an edit and fills in its defaults. With `nowMs` it also freezes "now" and holds typed times to their limit. */
export const parseEdit = (value: unknown, nowMs?: number): EditSpec => validate(editSchema, value, { nowMs });
