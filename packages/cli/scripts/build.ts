import { rename, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { bundleFillIn } from '../../engine/scripts/bundle';

const inPackage = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

// By way of a rename, so that a command that is starting never reads half a file.
const temporary = inPackage(`dist/.main.${process.pid}.js`);
await build({
  entryPoints: [inPackage('src/main.ts')],
  outfile: temporary,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // jsonc-parser's `main` is a UMD file whose imports a bundler cannot follow.
  mainFields: ['module', 'main'],
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
});
await rename(temporary, inPackage('dist/main.js'));

// It holds the HEVC decoder, so it is bundled as that is.
await writeFile(temporary, await bundleFillIn(inPackage('src/hosts/ios16/main.ts')));
await rename(temporary, inPackage('dist/ios16.js'));
