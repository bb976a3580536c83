import type { ChildProcess } from 'node:child_process';
import { rmSync } from 'node:fs';

export type Browser = {
  pid: number | undefined;
  /** Rejects, with the browser's last words, when it ends. */
  ended: Promise<never>;
  close(): void;
};

/** Opens `url` in a browser with an empty profile. */
export type Launch = (url: string, timeZone?: string) => Browser;

export function attempt(step: () => void): void {
  try {
    step();
  } catch {
    // What it would have cleared up is gone already, or is not worth failing a finished job for.
  }
}

export const removeFolder = (path: string): void => rmSync(path, { recursive: true, force: true, maxRetries: 5 });

export function endOf(child: ChildProcess, toError: (lastWords: string) => Error): Promise<never> {
  let lastWords = '';
  child.stderr?.on('data', (text: Buffer) => (lastWords = text.toString().trim().split('\n').at(-1) ?? ''));
  return new Promise((_, reject) => {
    child.on('error', ({ message }) => reject(toError(message)));
    child.on('exit', (code, signal) => reject(toError(lastWords || `exit ${code ?? signal}`)));
  });
}
