import { rename, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build, type Plugin } from 'esbuild';
import { bundleFillIn } from '../../engine/scripts/bundle';

const inPackage = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

// By way of a rename, so that a command that is starting never reads half a file.
const temporary = inPackage(`dist/.main.${process.pid}.js`);

const paymentsBesideMain: Plugin = {
  name: 'payments-beside-main',
  setup: ({ onResolve }) =>
    onResolve({ filter: /^@video-stamp\/payments$/ }, () => ({ path: './payments.js', external: true })),
};

async function bundle(entry: string, output: string): Promise<void> {
  await build({
    entryPoints: [entry],
    outfile: temporary,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // A native module cannot be bundled. The root package depends on libsql, so npm installs this platform's binary.
    external: ['libsql', 'bufferutil'],
    plugins: [paymentsBesideMain],
    // jsonc-parser's `main` is a UMD file whose imports a bundler cannot follow.
    mainFields: ['module', 'main'],
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
  await rename(temporary, inPackage(output));
}

await bundle(fileURLToPath(import.meta.resolve('@video-stamp/payments')), 'dist/payments.js');
await bundle(inPackage('src/main.ts'), 'dist/main.js');

// They hold the HEVC decoder, so they are bundled as that is.
for (const phone of ['ios16', 'android']) {
  await writeFile(temporary, await bundleFillIn(inPackage(`src/hosts/phones/${phone}/main.ts`)));
  await rename(temporary, inPackage(`dist/${phone}.js`));
}
