import type { notices } from './messages/notices';
import type { problems } from './messages/problems';

export type MessageValues = Record<string, string | number>;

export type ProblemCode = keyof typeof problems;
/** Why something could not be done. It crosses the bridge as data, and is put into words where it is shown. */
export type Problem = { code: ProblemCode; values?: MessageValues };

export type NoticeCode = keyof typeof notices;
/** Something the user should know about a result that is otherwise good. */
export type Notice = {
  code: NoticeCode;
  values?: MessageValues;
  /** The name of the one source, of several, that it is about. */
  file?: string;
};

export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, values?: MessageValues, options?: ErrorOptions) {
    super(values ? `${code} ${JSON.stringify(values)}` : code, options);
    this.name = 'ProblemError';
    this.problem = values ? { code, values } : { code };
  }
}

export const describeError = (error: unknown): string => (error instanceof Error ? error.message : String(error));

export const toProblem = (error: unknown): Problem =>
  error instanceof ProblemError ? error.problem : { code: 'unexpected', values: { detail: describeError(error) } };
