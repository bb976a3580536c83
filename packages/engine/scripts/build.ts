import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { FONT_FILES } from '../src/draw/fontFiles';
import { bundle, bundleFillIn, bundleWorker } from './bundle';
import { pageHtml } from './page';

type Output = { name: string; contents: string | Buffer };

const root = fileURLToPath(new URL('..', import.meta.url));
const [source, dist] = [join(root, 'src'), join(root, 'dist')];

/** By way of a rename, so that whatever is running never reads half a file. */
async function write(folder: string, { name, contents }: Output): Promise<void> {
  const temporary = join(dist, `.${name}.${process.pid}`);
  await writeFile(temporary, contents);
  await rename(temporary, join(folder, name));
}

function readFonts(): Promise<Output[]> {
  const { resolve } = createRequire(import.meta.url);
  return Promise.all(
    FONT_FILES.map(async ({ asset, module }) => ({ name: asset, contents: await readFile(resolve(module)) })),
  );
}

async function bundleFillIns(): Promise<Output[]> {
  const paths = await readdir(source, { recursive: true });
  return Promise.all(
    paths
      .filter((path) => /^fillins[\\/][\w-]+\.ts$/.test(path))
      .map(async (path) => ({
        name: `${basename(path, '.ts')}.fillin`,
        contents: await bundleFillIn(join(source, path)),
      })),
  );
}

function metroAssets(assets: Output[]): string {
  const lines = assets.map(({ name }) => `  ${JSON.stringify(name)}: require(${JSON.stringify(`./assets/${name}`)}),`);
  return `export const assets = {\n${lines.join('\n')}\n};\n`;
}

const [worker, page, fonts, fillIns] = await Promise.all([
  bundleWorker(join(source, 'hosts/worker/main.ts')),
  bundle(join(source, 'hosts/page/main.ts')),
  readFonts(),
  bundleFillIns(),
]);
const assets = [...fonts, ...fillIns];
const html = pageHtml(page, worker);
const scripts: Output[] = [
  { name: 'worker.js', contents: worker },
  { name: 'page.html', contents: html },
  { name: 'page.js', contents: `export const pageHtml = ${JSON.stringify(html)};\n` },
  { name: 'assets.js', contents: metroAssets(assets) },
];

const assetsFolder = join(dist, 'assets');
await mkdir(assetsFolder, { recursive: true });
await Promise.all(assets.map((asset) => write(assetsFolder, asset)));
await Promise.all(scripts.map((script) => write(dist, script)));
const stale = (await readdir(assetsFolder)).filter((file) => !assets.some(({ name }) => name === file));
await Promise.all(stale.map((file) => rm(join(assetsFolder, file), { force: true })));
