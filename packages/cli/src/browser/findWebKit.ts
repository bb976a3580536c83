import { existsSync } from 'node:fs';
import { machine } from 'node:os';
import { CliError } from '../messages';

const LIBRARIES = `/usr/lib/${machine()}-linux-gnu`;
const MINI_BROWSER = `${LIBRARIES}/webkit2gtk-4.1/MiniBrowser`;
const plugIn = (name: string): string => `${LIBRARIES}/gstreamer-1.0/libgst${name}.so`;

/** Debian's packages, each known by one of its files. WebKitGTK's codecs are GStreamer's. */
export const WEBKIT_PACKAGES = Object.entries({
  'libwebkit2gtk-4.1-0': MINI_BROWSER,
  xvfb: '/usr/bin/xvfb-run',
  xauth: '/usr/bin/xauth',
  'gstreamer1.0-libav': plugIn('libav'),
  'gstreamer1.0-plugins-base': plugIn('app'),
  'gstreamer1.0-plugins-good': plugIn('vpx'),
  'gstreamer1.0-plugins-bad': plugIn('openh264'),
}).map(([name, file]) => ({ name, isInstalled: (): boolean => existsSync(file) }));

export function findWebKit(): string {
  const missing = WEBKIT_PACKAGES.filter(({ isInstalled }) => !isInstalled());
  if (missing.length > 0) throw new CliError('no-webkit', { packages: missing.map(({ name }) => name).join(' ') });
  return MINI_BROWSER;
}
