import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { engineBuild } from '../expo.mjs';

const HERMES_MAGIC = 0x1f1903c103bc1fc6n;

const hashOf = (path) => createHash('sha256').update(readFileSync(path)).digest('hex');

/** Each platform's bundle is Hermes bytecode, and ships with every file that the engine may ask for. */
export function checkBundles(folder) {
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  const engineAssets = join(engineBuild(), 'assets');
  for (const platform of ['android', 'ios']) {
    const { bundle, assets } = fileMetadata[platform];
    assert.equal(readFileSync(join(folder, bundle)).readBigUInt64LE(), HERMES_MAGIC, `${bundle} is not bytecode`);
    const shipped = assets.map(({ path }) => hashOf(join(folder, path)));
    const missing = readdirSync(engineAssets).filter((name) => !shipped.includes(hashOf(join(engineAssets, name))));
    assert.deepEqual(missing, [], `The ${platform} bundle lacks engine assets`);
  }
}
