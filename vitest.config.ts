import { defineConfig } from 'vitest/config';

const MINUTE = 60_000;
const SLOW = '**/*.slow.test.ts';
const NOT_OURS = ['**/node_modules/**', '**/dist/**'];

const quickProjects = [
  {
    test: {
      name: 'unit',
      include: ['{packages,apps/payments,scripts,bench}/**/*.test.ts'],
      exclude: [...NOT_OURS, SLOW],
      testTimeout: MINUTE / 2,
    },
  },
  {
    test: {
      name: 'e2e',
      include: ['e2e/**/*.test.ts'],
      exclude: [...NOT_OURS, SLOW],
      testTimeout: 3 * MINUTE,
      hookTimeout: 3 * MINUTE,
    },
  },
];

const slowProject = {
  test: {
    name: 'slow',
    include: [`{packages,e2e}/${SLOW}`],
    exclude: NOT_OURS,
    testTimeout: 30 * MINUTE,
    hookTimeout: 30 * MINUTE,
    fileParallelism: false,
  },
};

export default defineConfig(({ mode }) => ({
  test: {
    globalSetup: 'e2e/support/ownTempFolder.ts',
    // By default one core is left free, which on two cores runs the files one by one.
    maxWorkers: '100%',
    projects: mode === 'slow' ? [slowProject] : quickProjects,
  },
}));
