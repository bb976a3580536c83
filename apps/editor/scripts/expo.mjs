import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const APP = fileURLToPath(new URL('..', import.meta.url));

export const { resolve: resolveModule } = createRequire(import.meta.url);

export const engineBuild = () => dirname(resolveModule('@video-stamp/engine/dist/worker.js'));

export function expo(args, cwd = APP) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' };
  execFileSync(process.execPath, [resolveModule('expo/bin/cli'), ...args], { cwd, env, stdio: 'inherit' });
}

/** By default Metro leaves cores free, which on two cores compiles one file at a time. */
export function exportBundles(platforms, folder, flags = []) {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  expo(['export', ...targets, ...flags, '--output-dir', folder, '--max-workers', String(availableParallelism())]);
}

/** The folder is inside the app, where Expo finds the app's packages, and git ignores it. */
export async function inScratchFolder(work) {
  const parent = join(APP, '.expo');
  mkdirSync(parent, { recursive: true });
  const folder = mkdtempSync(join(parent, 'scratch-'));
  try {
    await work(folder);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
