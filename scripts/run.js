import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/**
 * Runs a command in the checkout, and exits if it fails. It prints to stderr, since `npm pack --json` owns stdout.
 * @param {string} command
 * @param {string[]} args
 * @returns {void}
 */
export function run(command, args) {
  // On Windows npm is a batch file, which only a shell can start.
  const shell = process.platform === 'win32';
  const { status } = spawnSync(command, args, { cwd: ROOT, stdio: ['inherit', 2, 2], shell });
  if (status === 0) return;
  console.error(`This command failed: ${[command, ...args].join(' ')}`);
  process.exit(status ?? 1);
}
