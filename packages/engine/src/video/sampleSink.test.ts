import { expect, test } from 'vitest';
import manifest from '../../package.json';

test('Mediabunny is pinned, since the engine overrides private methods that any release may rename', () => {
  expect(manifest.dependencies.mediabunny).toMatch(/^\d+\.\d+\.\d+$/);
});
