import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { generateSW } from 'workbox-build';
import { APP, engineBuild, exportBundles, inScratchFolder } from './expo.mjs';

const [folder] = process.argv.slice(2);
const out = folder ? resolve(process.env.INIT_CWD ?? '.', folder) : join(APP, 'dist');

const hashOf = (files) => files.reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256'));

/** The engine's folder is named after its contents, so that a page can never load a part of another build's. */
function addEngine(site) {
  const names = ['worker.js', ...readdirSync(join(engineBuild(), 'assets')).map((name) => `assets/${name}`)];
  const version = hashOf(names.map((name) => join(engineBuild(), name))).digest('hex');
  const path = `/_expo/engine/${version.slice(0, 16)}/`;
  for (const name of names) cpSync(join(engineBuild(), name), join(site, path, name));
  const page = join(site, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('%ENGINE_FOLDER%', path));
}

async function addServiceWorker(site) {
  // With these, an install that meets a file of another build fails as a whole, and is tried again later.
  const withIntegrity = (entry) => ({
    ...entry,
    integrity: `sha256-${hashOf([join(site, entry.url)]).digest('base64')}`,
  });
  const { warnings } = await generateSW({
    swDest: join(site, 'sw.js'),
    globDirectory: site,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 32 * 2 ** 20,
    dontCacheBustURLsMatching: /^_expo\//,
    manifestTransforms: [(entries) => ({ manifest: entries.map(withIntegrity) })],
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^\/api(\/|\?|$)/],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

// Expo empties the folder that it exports to, and `out` may hold someone's other files.
await inScratchFolder(async (site) => {
  exportBundles(['web'], site);
  addEngine(site);
  await addServiceWorker(site);
  rmSync(join(out, '_expo'), { recursive: true, force: true });
  cpSync(site, out, { recursive: true });
});
