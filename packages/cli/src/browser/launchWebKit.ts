import { spawn } from 'node:child_process';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { cleanUpByExit } from '../cleanUp';
import { CliError } from '../messages';
import { findWebKit } from './findWebKit';
import { attempt, endOf, removeFolder, type Browser } from './process';

/**
 * Ends its process group when pipe 3 closes, so nothing outlives us even if we are killed outright. The first signal
 * lets Xvfb remove its lock file. xvfb-run's display needs a cookie, so other users cannot read the address bar.
 */
const RUN_ON_OWN_DISPLAY = `
  (trap '' TERM; read -r _ <&3; kill -TERM 0; sleep 1; kill -KILL 0) 2>&- &
  exec xvfb-run --auto-servernum "$@" 3<&-
`;

/** Opens `url` in WebKitGTK's own small browser, on a display that nobody sees. */
export function launchWebKit(url: string, timeZone?: string): Browser {
  const path = findWebKit();
  const profile = mkdtempSync(join(tmpdir(), 'video-stamp-'));
  // The URL holds a secret. Every user of the machine can read a process's arguments, but not this folder.
  const start = join(profile, 'start.html');
  writeFileSync(start, `<script>location.replace(${JSON.stringify(url)})</script>`);
  const child = spawn('sh', ['-c', RUN_ON_OWN_DISPLAY, 'sh', path, '--private', pathToFileURL(start).href], {
    stdio: ['ignore', 'ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      ...(timeZone && { TZ: timeZone }),
      TMPDIR: profile,
      XDG_CONFIG_HOME: profile,
      XDG_DATA_HOME: profile,
      GDK_BACKEND: 'x11',
      // GTK would start a message bus, which leaves the group and stays.
      DBUS_SESSION_BUS_ADDRESS: 'disabled:',
      NO_AT_BRIDGE: '1',
      GIO_USE_PROXY_RESOLVER: 'dummy',
      // With GLib before 2.76, WebKitGTK frees a slice as ordinary memory when it copies sound, and may abort.
      G_SLICE: 'always-malloc',
    },
    detached: true,
  });
  const close = cleanUpByExit(() => {
    child.stdio[3]?.destroy();
    attempt(() => removeFolder(profile));
  });
  return { pid: child.pid, ended: endOf(child, (detail) => new CliError('webkit-failed', { path, detail })), close };
}
