import type Joi from 'joi';
import { ProblemError } from './problem';

/** The value with its defaults filled in, or an error that names the first wrong field. */
export function validate<T>(schema: Joi.Schema<T>, value: unknown, context?: Joi.Context): T {
  const result = schema.required().validate(value, { context });
  if (result.error) throw new ProblemError('invalid-edit', { detail: result.error.message });
  return result.value;
}
