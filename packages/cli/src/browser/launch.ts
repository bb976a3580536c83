import { spawn, type ChildProcess } from 'node:child_process';
import { mkdtempSync, readlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { Writable } from 'node:stream';
import { cleanUpByExit } from '../cleanUp';
import { LOOPBACK } from '../listen';
import { CliError } from '../messages';
import { findBrowser } from './findBrowser';
import { attempt, endOf, removeFolder, type Browser } from './process';

/** Each of these starts a process or a service that the engine has no use for, and together they slow the start. */
const UNUSED_FEATURES = [
  'InitialWebUI',
  'MediaRouter',
  'OptimizationHints',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'Translate',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

const FLAGS = [
  '--headless',
  '--no-startup-window',
  '--no-first-run',
  // The browser quits when this pipe closes, so it cannot outlive us even if we are killed outright.
  '--remote-debugging-pipe',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--no-proxy-server',
  `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`,
  `--disable-features=${UNUSED_FEATURES.join(',')}`,
  '--disable-extensions',
  '--disable-component-extensions-with-background-pages',
  '--disable-default-apps',
  '--disable-breakpad',
  '--disable-background-timer-throttling',
  '--disable-renderer-backgrounding',
  // A container's /dev/shm is too small for video frames.
  '--disable-dev-shm-usage',
  '--password-store=basic',
  // V8's space for new objects would grow through a long export, and used packets are freed only when it fills.
  '--js-flags=--max-semi-space-size=2 --scavenger-max-new-space-capacity-mb=2',
  '--use-mock-keychain',
  // Chromium's sandbox refuses to run as root.
  ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
];

const IS_WINDOWS = process.platform === 'win32';

/** An orderly exit would take longer than stamping a photo, and the profile holds nothing to save. */
function destroy({ pid }: ChildProcess, profile: string): void {
  if (pid !== undefined) attempt(() => process.kill(IS_WINDOWS ? pid : -pid, 'SIGKILL'));
  // Chromium keeps this socket in a temporary folder of its own.
  attempt(() => removeFolder(dirname(readlinkSync(join(profile, 'SingletonSocket')))));
  attempt(() => removeFolder(profile));
}

/** Opens `url` in a headless browser with an empty profile, which reaches nothing but this machine. */
export function launchBrowser(url: string, timeZone?: string): Browser {
  const path = findBrowser();
  const profile = mkdtempSync(join(tmpdir(), 'video-stamp-'));
  const child = spawn(path, [...FLAGS, `--user-data-dir=${profile}`], {
    stdio: ['ignore', 'ignore', 'pipe', 'pipe', 'pipe'],
    env: timeZone ? { ...process.env, TZ: timeZone } : process.env,
    // A process group of its own, which one signal ends.
    detached: !IS_WINDOWS,
  });
  const close = cleanUpByExit(() => destroy(child, profile));

  const ended = endOf(child, (detail) => new CliError('browser-failed', { path, detail }));

  // The URL holds a secret, and every user of the machine can read a process's arguments.
  const commands = child.stdio[3] as Writable;
  commands.on('error', () => undefined); // `ended` tells why.
  commands.write(`${JSON.stringify({ id: 1, method: 'Target.createTarget', params: { url } })}\0`);

  return { pid: child.pid, ended, close };
}
