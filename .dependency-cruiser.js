const APP = '^apps/editor/src';
const BACKEND = '^apps/payments/src';
const TESTS = String.raw`\.(test|spec)\.tsx?$|/(test|testing)/`;

/** From the top down. A folder may import from its own layer and from those below. */
const APP_LAYERS = ['shell', 'features', 'editing|components|stores', 'data|platform'];
const BACKEND_LAYERS = ['routes', 'purchases', 'processor', 'storage'];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const layerRules = (root, layers) =>
  layers
    .slice(1)
    .map((layer, index) =>
      forbid(
        'layers-import-downwards',
        { path: `${root}/(${layer})/`, pathNot: TESTS },
        { path: `${root}/(${layers.slice(0, index + 1).join('|')})/` },
      ),
    );

export default {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    // The engine's build and Metro's config give meaning to the two names that no package has.
    forbid('no-unresolved-imports', {}, { couldNotResolve: true, pathNot: '^(hevcjs-wasm/|licence-notices$)' }),
    forbid('source-imports-no-tests', { path: '/src/', pathNot: TESTS }, { path: `${TESTS}|^(e2e|bench|scripts)/` }),

    forbid('model-imports-no-workspace', { path: '^packages/model/' }, { path: '^(apps|packages/(?!model/))' }),
    forbid('model-imports-no-react', { path: '^packages/model/' }, { path: 'node_modules/(@types/)?@?(react|expo)' }),
    forbid(
      'only-tools-import-node',
      { path: '^(packages/(model|engine)|apps/editor)/src/', pathNot: TESTS },
      { dependencyTypes: ['core'] },
    ),
    forbid('engine-imports-only-model', { path: '^packages/engine/' }, { path: '^(apps|packages/(?!model/|engine/))' }),
    forbid(
      'cli-imports-only-the-backends-entry',
      { path: '^packages/cli/' },
      { path: '^apps/', pathNot: `${BACKEND}/index` },
    ),
    forbid('backend-imports-only-model', { path: '^apps/payments/' }, { path: '^(apps/editor|packages/(?!model/))' }),
    forbid('app-imports-no-backend', { path: APP, pathNot: TESTS }, { path: '^apps/payments/' }),
    forbid(
      'app-uses-engine-through-client',
      { path: '^apps/' },
      { path: '^packages/', pathNot: '^packages/(model/|engine/(src/client|dist|types)/)' },
    ),

    ...layerRules(BACKEND, BACKEND_LAYERS),
    ...layerRules(APP, APP_LAYERS),
    forbid(
      'app-basics-import-no-layer',
      { path: `${APP}/[^/]+/`, pathNot: [`${APP}/(${APP_LAYERS.join('|')})/`, TESTS] },
      { path: `${APP}/(${APP_LAYERS.slice(0, -1).join('|')})/` },
    ),
    forbid(
      'features-stay-apart',
      { path: `${APP}/features/([^/]+)/`, pathNot: TESTS },
      { path: `${APP}/features/`, pathNot: `${APP}/features/$1/` },
    ),
  ],
  options: {
    doNotFollow: { path: '(^|/)(node_modules|dist)/' },
    exclude: { path: '^apps/editor/(dist|android|ios)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
