import { cpSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { APP, engineBuild, exportBundles, inScratchFolder } from './expo.mjs';

const [folder] = process.argv.slice(2);
const out = folder ? resolve(process.env.INIT_CWD ?? '.', folder) : join(APP, 'dist');

// Expo empties the folder that it exports to, and `out` may hold someone's other files.
await inScratchFolder((site) => {
  exportBundles(['web'], site);
  for (const name of ['worker.js', 'assets']) {
    cpSync(join(engineBuild(), name), join(site, 'engine', name), { recursive: true });
  }
  rmSync(join(out, '_expo'), { recursive: true, force: true });
  cpSync(site, out, { recursive: true });
});
