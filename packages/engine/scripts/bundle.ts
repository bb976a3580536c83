import { readFile } from 'node:fs/promises';
import { builtinModules } from 'node:module';
import { build, type BuildOptions, type Plugin } from 'esbuild';

/** The symbols that esbuild's lowering of `using` falls back on, so that our classes and its helpers agree. */
const DISPOSE_POLYFILL =
  'Symbol.dispose??=Symbol.for("Symbol.dispose");Symbol.asyncDispose??=Symbol.for("Symbol.asyncDispose");';

/** One minified classic script that runs on the oldest WebViews with WebCodecs. */
export async function bundle(entry: string, options: BuildOptions = {}): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    loader: { '.wasm': 'binary' },
    // Libraries ask for these only when they find themselves in Node.
    external: ['node:*', ...builtinModules],
    // Emscripten's glue resolves a name against this even when it is handed the bytes, and a blob's URL is no base.
    define: { 'import.meta.url': '"file:///"' },
    ...options,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

export const bundleWorker = (entry: string): Promise<string> => bundle(entry, { banner: { js: DISPOSE_POLYFILL } });

/** A fill-in must register its codec with the worker's Mediabunny, not with a copy of its own. */
const workersMediabunny: Plugin = {
  name: 'workers-mediabunny',
  setup(plugin) {
    plugin.onResolve({ filter: /^mediabunny$/ }, ({ path }) => ({ path, namespace: 'global' }));
    plugin.onLoad({ filter: /./, namespace: 'global' }, () => ({
      contents: 'module.exports = self.mediabunnyForFillIns',
    }));
  },
};

/** @hevcjs/core ships its WebAssembly and a CommonJS loader for it, but exports neither and calls the loader ESM. */
const hevcWasm: Plugin = {
  name: 'hevcjs-wasm',
  setup(plugin) {
    plugin.onResolve({ filter: /^hevcjs-wasm\// }, ({ path }) => ({ path: path.split('/')[1], namespace: 'hevcjs' }));
    plugin.onLoad({ filter: /./, namespace: 'hevcjs' }, async ({ path }) => ({
      contents: await readFile(new URL(`../wasm/${path}`, import.meta.resolve('@hevcjs/core'))),
      loader: path.endsWith('.wasm') ? 'binary' : 'js',
    }));
  },
};

/** A script that leaves the entry's exports in `self.fillIn`. */
export const bundleFillIn = (entry: string): Promise<string> =>
  bundle(entry, {
    plugins: [workersMediabunny, hevcWasm],
    globalName: 'exported',
    banner: { js: '(()=>{' },
    footer: { js: 'self.fillIn=exported})();' },
  });
