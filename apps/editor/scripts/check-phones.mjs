import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { APP, expo, exportBundles, inScratchFolder } from './expo.mjs';
import { checkBundles } from './phones/bundles.mjs';
import { checkAndroid, checkIos } from './phones/permissions.mjs';
import { checkPictures } from './phones/pictures.mjs';

await inScratchFolder(async (folder) => {
  exportBundles(['android', 'ios'], folder);
  checkBundles(folder);
});

// Prebuild writes native projects and rewrites package.json, so it gets a copy of the app's settings.
await inScratchFolder(async (folder) => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(join(APP, name), join(folder, name), { recursive: true });
  expo(['prebuild', '--no-install'], folder);
  await checkAndroid(folder);
  checkIos(folder);
  checkPictures(folder);
});

console.log('The phone bundles compile, and the native projects ask for the expected permissions only.');
