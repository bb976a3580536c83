import { spawnSync } from 'node:child_process';
import { findBrowser } from '../packages/cli/src/browser/findBrowser';
import { WEBKIT_PACKAGES } from '../packages/cli/src/browser/findWebKit';
import { findPostgres } from './postgres';

export type SystemTool = { name: string; apt: string; brew?: string; isInstalled(): boolean };

export const canRun = (command: string, ...args: string[]): boolean =>
  spawnSync(command, args, { stdio: 'ignore' }).error === undefined;

function hasBrowser(): boolean {
  try {
    return Boolean(findBrowser());
  } catch {
    return false;
  }
}

const hasFont = (family: string): boolean => spawnSync('fc-list', ['--quiet', family]).status === 0;

const program = (name: string, versionFlag: string, apt: string, brew: string): SystemTool => ({
  name,
  apt,
  brew,
  isInstalled: () => canRun(name, versionFlag),
});

const font = (name: string, apt: string, brew: string): SystemTool => ({
  name,
  apt,
  brew,
  isInstalled: () => hasFont(name),
});

/** What the tests and the benchmark use to make files and to judge exports. The app itself needs none of them. */
export const SYSTEM_TOOLS: SystemTool[] = [
  // Homebrew's Chromium is built without H.264.
  { name: 'Chrome or Chromium', apt: 'chromium', brew: 'google-chrome', isInstalled: hasBrowser },
  // Other programs are called `convert` too, so its presence proves nothing.
  { name: 'ImageMagick', apt: 'imagemagick', brew: 'imagemagick', isInstalled: () => canRun('identify', '-version') },
  program('ffmpeg', '-version', 'ffmpeg', 'ffmpeg'),
  program('exiftool', '-ver', 'libimage-exiftool-perl', 'exiftool'),
  program('tesseract', '--version', 'tesseract-ocr', 'tesseract'),
  program('gifsicle', '--version', 'gifsicle', 'gifsicle'),
  program('heif-enc', '--help', 'libheif-examples', 'libheif'),
  program('cwebp', '-version', 'webp', 'webp'),
  program('avifenc', '--version', 'libavif-bin', 'libavif'),
  program('unzip', '-v', 'unzip', 'unzip'),
  program('openssl', 'version', 'openssl', 'openssl'),
  program('fc-list', '--version', 'fontconfig', 'fontconfig'),
  font('Noto Sans', 'fonts-noto-core', 'font-noto-sans'),
  font('Noto Sans CJK JP', 'fonts-noto-cjk', 'font-noto-sans-cjk'),
  font('Noto Color Emoji', 'fonts-noto-color-emoji', 'font-noto-color-emoji'),
];

export const SLOW_SUITE_TOOLS: SystemTool[] = [
  { name: 'PostgreSQL', apt: 'postgresql', brew: 'postgresql', isInstalled: () => findPostgres() !== undefined },
  // The webkit host runs only on Linux.
  ...(process.platform === 'linux' ? WEBKIT_PACKAGES : []).map((tool) => ({ ...tool, apt: tool.name })),
];
