import Joi from 'joi';
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { ProblemError, type Problem } from '../problem';
import { validate } from '../validate';
import { isBlankText } from './blank';
import type { Design } from './design';
import { designSchema, markPlacementSchema } from './schema';
import type { MarkPlacement } from './watermark';

export const MAX_TEMPLATE_NAME_LENGTH = 40;

/** One character can carry any number of accents. The longest emoji takes 15 units. */
const MAX_NAME_UNITS = 16 * MAX_TEMPLATE_NAME_LENGTH;

/** What is designed, saved and shared. */
export type TemplateDraft = Readonly<{ name: string; design: Design; placement: MarkPlacement }>;

export type Template = TemplateDraft &
  Readonly<{ id: string; previewUri: string; createdAt: number; updatedAt: number }>;

/** A name is one line, with no space around it. */
export const tidyTemplateName = (typed: string): string => typed.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ').trim();

/** Characters are counted as people see them, so a flag or a family emoji is one. */
export function templateNameProblem(typed: string): Problem | null {
  const name = tidyTemplateName(typed);
  if (isBlankText(name)) return { code: 'template-name-empty' };
  if (name.length > MAX_NAME_UNITS || countGraphemes(name) > MAX_TEMPLATE_NAME_LENGTH)
    return { code: 'template-name-too-long', values: { most: MAX_TEMPLATE_NAME_LENGTH } };
  return null;
}

/** A name for a copy that is not `taken`: `name`, cut short if need be, and the first free `ending`, counted from 1. */
export function nameOfCopy(name: string, taken: readonly string[], ending: (count: number) => string): string {
  for (let count = 1; ; count++) {
    const room = MAX_TEMPLATE_NAME_LENGTH - countGraphemes(ending(count));
    const copy = [...splitGraphemes(name)].slice(0, room).join('').trimEnd() + ending(count);
    if (!taken.includes(copy)) return copy;
  }
}

export const templateDraftKeys = {
  name: Joi.string().allow('').required(),
  design: designSchema.required(),
  placement: markPlacementSchema.default(),
};

/** A design and its placement, before they have a name. */
export type UnnamedDraft = Omit<TemplateDraft, 'name'>;

export const parseUnnamedDraft = (value: unknown): UnnamedDraft =>
  validate(
    Joi.object<UnnamedDraft>({ design: templateDraftKeys.design, placement: templateDraftKeys.placement }),
    value,
  );

/** Takes anything with a draft's fields, such as a saved template, and gives only those. */
export function parseTemplateDraft({ name, design, placement }: Record<keyof TemplateDraft, unknown>): TemplateDraft {
  const draft = validate(Joi.object<TemplateDraft>(templateDraftKeys), { name, design, placement });
  const problem = templateNameProblem(draft.name);
  if (problem) throw new ProblemError(problem.code, problem.values);
  return { ...draft, name: tidyTemplateName(draft.name) };
}
