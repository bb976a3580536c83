import { wordError } from '../messages';

/** The line of an input that failed. It sets the exit status. */
export function failure(error: unknown): { error: string } {
  process.exitCode = 1;
  return { error: wordError(error) };
}

export function printLine(line: object): void {
  process.stdout.write(`${JSON.stringify(line)}\n`);
}

/** Prints one input's line: its result, or its error beside `context`. */
export async function report(run: () => Promise<object>, context: object = {}): Promise<void> {
  printLine({ ...context, ...(await run().catch(failure)) });
}
