import Joi from 'joi';
import { colour, otherOverlayKeys, otherStyleKeys, placementKeys } from '../edit/fields';
import { MARK_FONTS } from '../edit/fonts';
import { DEFAULT_STICKER, STICKERS } from '../image/stickers';
import { isBlankText } from './blank';
import {
  BACKGROUNDS,
  CENTRED,
  DEFAULT_BG_COLORS,
  DEFAULT_TEXT_STYLE,
  LAYER_SIZE_RANGE,
  MAX_DESIGN_LAYERS,
  MAX_TEXT_LENGTH,
  type Design,
} from './design';
import {
  DEFAULT_MARK_PLACEMENT as DEFAULTS,
  GRID_SPACING_RANGE,
  REPEAT_MODES,
  SCALE_RANGE,
  type MarkPlacement,
} from './watermark';

const rotationDeg = Joi.number().min(-180).max(180).default(0);

const text = Joi.string()
  .max(MAX_TEXT_LENGTH)
  .custom((value: string, { message }) => (isBlankText(value) ? message({ custom: '{{#label}} is blank' }) : value));

const textStyle = Joi.object({
  ...otherStyleKeys,
  font: Joi.valid(...MARK_FONTS).default(DEFAULT_TEXT_STYLE.font),
  color: colour.default(DEFAULT_TEXT_STYLE.color),
  outlineColor: colour.empty(null),
  shadow: Joi.boolean().default(DEFAULT_TEXT_STYLE.shadow),
}).default();

const forKind = (kind: string, schema: Joi.Schema): Joi.Schema =>
  Joi.when('kind', { is: kind, then: schema, otherwise: Joi.forbidden() });

const designLayer = Joi.object({
  kind: Joi.valid('text', 'image').required(),
  x: Joi.number().min(0).max(1).default(CENTRED.x),
  y: Joi.number().min(0).max(1).default(CENTRED.y),
  size: Joi.number().min(LAYER_SIZE_RANGE.min).max(LAYER_SIZE_RANGE.max).required(),
  rotationDeg,
  text: forKind('text', text.required()),
  style: forKind('text', textStyle),
  imageUri: forKind('image', Joi.string().required()),
});

export const designSchema = Joi.object<Design>({
  layers: Joi.array().items(designLayer).min(1).max(MAX_DESIGN_LAYERS).required(),
  background: Joi.valid(...BACKGROUNDS).default('none'),
  bgColors: Joi.array()
    .ordered(colour.required(), colour.default(DEFAULT_BG_COLORS[1]))
    .default([...DEFAULT_BG_COLORS]),
});

const markPlacementKeys = {
  ...placementKeys(DEFAULTS),
  scale: Joi.number().min(SCALE_RANGE.min).max(SCALE_RANGE.max).default(DEFAULTS.scale),
  rotationDeg,
  repeat: Joi.valid(...REPEAT_MODES).default(DEFAULTS.repeat),
  gridSpacing: Joi.number().min(GRID_SPACING_RANGE.min).max(GRID_SPACING_RANGE.max).default(DEFAULTS.gridSpacing),
  stagger: Joi.boolean().default(DEFAULTS.stagger),
};

export const markPlacementSchema = Joi.object<MarkPlacement>(markPlacementKeys);

const mark = Joi.object({ ...otherOverlayKeys, ...markPlacementKeys });

export const watermarkSchema = mark
  .keys({
    kind: Joi.valid('watermark').required(),
    text: text.empty(null),
    style: Joi.when('text', { is: Joi.exist(), then: textStyle, otherwise: Joi.any().strip() }),
    imageUri: Joi.string().empty(null),
    design: designSchema,
    templateId: Joi.string().empty(null),
  })
  .xor('text', 'imageUri', 'design');

/** Unlike a watermark, these are solid unless told otherwise. */
const markUp = mark.fork('opacity', (opacity) => opacity.default(1));

export const textOverlaySchema = markUp.keys({
  kind: Joi.valid('text').required(),
  text: text.required(),
  style: textStyle,
});

export const stickerSchema = markUp
  .fork('scale', (scale) => scale.default(DEFAULT_STICKER.scale))
  .keys({
    kind: Joi.valid('sticker').required(),
    sticker: Joi.valid(...STICKERS).required(),
    color: colour.default(DEFAULT_STICKER.color),
  });
