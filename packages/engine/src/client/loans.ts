import type { RenderJob } from '@video-stamp/model';
import type { Engine, EngineCalls } from '../api';
import type { Calls } from './peer';
import { toEngine } from './toEngine';

/** Lends the engine the files that its running calls name, and no others. */
export type Loans = {
  /** `engine`, with each call's files lent while it runs. A failed render's output is removed before it rejects. */
  lendTo(engine: Engine): Engine;
  /** Throws unless a running call names the file. */
  checkRead(uri: string): void;
  /** Runs `change` after the file's earlier changes. Rejects unless the file is a running render's output. */
  write(uri: string, change: () => Promise<void>): Promise<void>;
};

/** `changes` is there once the engine has touched the output. */
type Loan = { inputs: string[]; output?: string; changes?: Promise<unknown> };

/** Every field called `uri` or `somethingUri`, at any depth, but for a job's output. */
export function inputsOf(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, field]: [string, unknown]) => {
    if (key === 'output') return [];
    return typeof field === 'string' && /^uri$|Uri$/.test(key) ? [field] : inputsOf(field);
  });
}

const notLent = (uri: string): Error => new Error(`The engine was not lent ${uri}`);

export function createLoans(remove: (uri: string) => Promise<void>): Loans {
  const loans = new Set<Loan>();
  const isInput = (uri: string): boolean => [...loans].some(({ inputs }) => inputs.includes(uri));
  const outputLoan = (uri: string): Loan | undefined => [...loans].find(({ output }) => output === uri);

  async function during<Result>(loan: Loan, run: () => Promise<Result>): Promise<Result> {
    loans.add(loan);
    try {
      return await run().finally(() => loans.delete(loan));
    } catch (error) {
      const { output, changes } = loan;
      // The call's own problem is the one to report, even if the removal fails too.
      if (output !== undefined) await changes?.then(() => remove(output)).catch(() => undefined);
      throw error;
    }
  }

  return {
    lendTo: (engine) =>
      toEngine((name, request, options) => {
        const output = name === 'render' ? (request as RenderJob).output.uri : undefined;
        const call: Calls<EngineCalls> = (method, ...rest) => engine[method](...rest);
        return during({ inputs: inputsOf(request), output }, () => call(name, request, options));
      }),

    checkRead(uri) {
      if (!isInput(uri) && !outputLoan(uri)) throw notLent(uri);
    },

    async write(uri, change) {
      const loan = outputLoan(uri);
      if (!loan || loan.inputs.includes(uri)) throw notLent(uri);
      const done = (loan.changes ?? Promise.resolve()).then(change);
      loan.changes = done.catch(() => undefined);
      return done;
    },
  };
}
