import { fileURLToPath } from 'node:url';

// This file and the bundle in dist/ are equally deep, and the packed tarball keeps the checkout's layout.
const fromRoot = (path: string): string => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const ENGINE_DIST = fromRoot('packages/engine/dist');
export const CLI_DIST = fromRoot('packages/cli/dist');
export const APP_DIST = fromRoot('apps/editor/dist');
