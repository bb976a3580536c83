import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'video-stamp-test-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

/** A path with this file name, in a new folder of its own. */
export const scratch = (name: string) => join(mkdtempSync(join(folder, 'f')), name);

export const run = (command: string, ...args: (string | number)[]) =>
  execFileSync(command, args.map(String), {
    maxBuffer: 2 ** 30,
    stdio: ['ignore', 'pipe', 'pipe'],
    // Tesseract is slower with threads on small pictures.
    env: { ...process.env, OMP_THREAD_LIMIT: '1' },
  });

export const ffmpeg = (...args: (string | number)[]) => run('ffmpeg', '-nostdin', '-v', 'error', '-y', ...args);
