import Joi from 'joi';
import { colour } from '../edit/fields';
import { BLUR_RADIUS_RANGE, MAX_BLURS, MAX_BRUSH_POINTS, MAX_REFRAMED_RADIUS } from './blurs';
import { ADJUSTMENTS, FILTERS } from './colour';

/** Far enough outside the frame for the closest crop of the largest photo. */
const place = Joi.number().min(-1e5).max(1e5).required();

const rect = Joi.object({ x: place, y: place, w: place.greater(0), h: place.greater(0) });

const forShapes = (shapes: string[], schema: Joi.Schema): Joi.Schema =>
  Joi.when('shape', { is: Joi.valid(...shapes), then: schema, otherwise: Joi.any().strip() });

const blur = Joi.object({
  shape: Joi.valid('whole', 'rect', 'brush', 'box').required(),
  radius: forShapes(
    ['whole', 'rect', 'brush'],
    Joi.number().min(BLUR_RADIUS_RANGE.min).max(MAX_REFRAMED_RADIUS).default(20),
  ),
  rect: forShapes(['rect', 'box'], rect.required()),
  points: forShapes(
    ['brush'],
    Joi.array().items(Joi.array().ordered(place, place)).min(1).max(MAX_BRUSH_POINTS).required(),
  ),
  width: forShapes(['brush'], Joi.number().greater(0).max(1e8).default(80)),
  color: forShapes(['box'], colour.pattern(/^#(.{3}|.{6})$/, 'solid colour').default('#000000')),
});

export const imageKeys: Joi.PartialSchemaMap = {
  filters: Joi.array()
    .items(Joi.object({ name: Joi.valid(...FILTERS).required(), intensity: Joi.number().min(0).max(1).default(1) }))
    .max(FILTERS.length)
    .default([]),
  adjust: Joi.object(
    Object.fromEntries(ADJUSTMENTS.map((name) => [name, Joi.number().min(-1).max(1).default(0)])),
  ).default(),
  blurs: Joi.array().items(blur).max(MAX_BLURS).default([]),
};
