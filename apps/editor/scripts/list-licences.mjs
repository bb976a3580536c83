import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP, exportBundles, inScratchFolder } from './expo.mjs';

/** Workbox writes these into the web build's service worker. */
const SERVICE_WORKER = ['workbox-core', 'workbox-precaching', 'workbox-routing', 'workbox-strategies'];

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

const packageOf = (path) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(path.replaceAll('\\', '/'))?.[1] ?? [];

// Some of the app's own dependencies are only native code, which no bundler sees.
const names = [...SERVICE_WORKER, ...Object.keys(readJson(join(APP, 'package.json')).dependencies)];

await inScratchFolder(async (folder) => {
  exportBundles(['android', 'ios', 'web'], folder, ['--source-maps', '--no-bytecode', '--no-minify']);
  for (const map of readdirSync(folder, { recursive: true }).filter((path) => path.endsWith('.map')))
    names.push(...readJson(join(folder, map)).sources.flatMap(packageOf));
});

// Metro is given the engine as one finished script.
const engine = execSync('npm ls --omit=dev --all --parseable -w @video-stamp/engine', { cwd: join(APP, '../..') });
names.push(...engine.toString().trim().split(/\r?\n/).flatMap(packageOf));

const bundled = [...new Set(names)].filter((name) => !/^@(types|video-stamp)\//.test(name)).sort();
writeFileSync(new URL('licences/bundled.json', import.meta.url), `${JSON.stringify(bundled, null, 2)}\n`);

// Imported last, since it reads that list as it loads.
const { licencesPage, PAGE } = await import('./licences/page.mjs');
writeFileSync(PAGE, await licencesPage());
