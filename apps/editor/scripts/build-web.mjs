import { cpSync, rmSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { APP, expo, inScratchFolder, resolveModule } from './expo.mjs';

const [folder] = process.argv.slice(2);
const out = folder ? resolve(process.env.INIT_CWD ?? '.', folder) : join(APP, 'dist');
const engine = dirname(resolveModule('@video-stamp/engine/dist/worker.js'));

// Expo empties the folder that it exports to, and `out` may hold someone's other files.
inScratchFolder((site) => {
  for (const name of ['worker.js', 'assets'])
    cpSync(join(engine, name), join(site, 'engine', name), { recursive: true });
  expo(['export', '--platform', 'web', '--output-dir', join(site, 'app')]);
  rmSync(join(out, '_expo'), { recursive: true, force: true });
  cpSync(join(site, 'app'), out, { recursive: true });
  cpSync(join(site, 'engine'), join(out, 'engine'), { recursive: true });
});
