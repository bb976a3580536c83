import { wordError } from '../messages';

/** Prints one input's line: its result, or its error beside `context`. A failure sets the exit status. */
export async function report(run: () => Promise<object>, context: object = {}): Promise<void> {
  const line = await run().catch((error: unknown) => {
    process.exitCode = 1;
    return { error: wordError(error) };
  });
  process.stdout.write(`${JSON.stringify({ ...context, ...line })}\n`);
}
