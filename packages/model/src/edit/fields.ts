import Joi from 'joi';
import type { Region } from '../geometry/framing';
import type { Placement } from '../geometry/placement';

export const colour = Joi.string()
  .pattern(/^#([\da-f]{3}|[\da-f]{6}|[\da-f]{8})$/i)
  .messages({ 'string.pattern.base': '{{#label}} must be a colour such as #ffffff' });

const offset = Joi.number().min(-1).max(1).default(0);

/** What every overlay has. */
export const placementKeys = ({ anchor, opacity }: Placement & { opacity: number }): Joi.PartialSchemaMap => ({
  anchor: Joi.number().integer().min(0).max(8).default(anchor),
  offsetX: offset,
  offsetY: offset,
  opacity: Joi.number().min(0).max(1).default(opacity),
});

const ignored = (...names: string[]): Joi.PartialSchemaMap =>
  Object.fromEntries(names.map((name) => [name, Joi.any().strip()]));

// Each kind of overlay starts from these and puts its own over them. So a field of another kind is dropped, while a
// misspelt one is refused.
export const otherOverlayKeys = ignored(
  'scale',
  'rotationDeg',
  'repeat',
  'gridSpacing',
  'stagger',
  'text',
  'style',
  'imageUri',
  'design',
  'templateId',
  'sticker',
  'color',
);
export const otherStyleKeys = ignored(
  'outlineColor',
  'sizePt',
  'boxColor',
  'format',
  'zone',
  'source',
  'customEpochMs',
  'running',
  'note',
  'showName',
  'showCounter',
  'showCoordinates',
  'markChanged',
);

const fraction = Joi.number().min(0).max(1).required();

/** Sums of fractions are a little off. */
const SLACK = 1e-6;

export const region = Joi.object<Region>({
  x: fraction,
  y: fraction,
  w: fraction.greater(0),
  h: fraction.greater(0),
}).custom((value: Region, helpers) =>
  Math.max(value.x + value.w, value.y + value.h) > 1 + SLACK
    ? helpers.message({ custom: '{{#label}} must lie inside the picture, in fractions of it' })
    : value,
);
