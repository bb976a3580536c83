import { Launcher } from 'chrome-launcher';
import { CliError } from '../messages';

function installedBrowser(): string | undefined {
  try {
    return Launcher.getFirstInstallation();
  } catch {
    // On Linux it throws where elsewhere it returns nothing.
    return undefined;
  }
}

export function findBrowser(): string {
  // chrome-launcher would pass over a mistyped CHROME_PATH without a word.
  const path = process.env.CHROME_PATH || installedBrowser();
  if (!path) throw new CliError('no-browser');
  return path;
}
