/** Imports run downward, and nothing that ships knows of dev tooling. */

/** The app's layers, top first. Folders on one line may import each other. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'runtime',
  'store',
  'api',
  'i18n|utils',
  'services|constants|types',
];

const TEST_FILE = '\\.test\\.tsx?$';

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TEST_FILE },
  to: typeof to === 'string' ? { path: to } : to,
});

module.exports = {
  forbidden: [
    forbid('no-circles', '.', { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid(
      'no-dev-tooling-in-releases',
      '^(index|App|src|native|core|hub|server)\\b',
      '^(dev|test|bench)/'
    ),
    forbid('core-stands-alone', '^core/', '^(src|native|hub|server)/|node_modules/(react|expo)'),
    forbid('no-node-on-phones', '^(core|src|native)/', { dependencyTypes: ['core'] }),
    forbid('app-is-handed-its-services', '^src/', '^(native|hub|server)/'),
    forbid('hub-stands-alone', '^hub/', '^(src|native|server)/'),
    forbid('hub-never-writes-to-miners', '^hub/', '^core/src/control/'),
    forbid('backend-stands-alone', '^server/', '^(src|native|hub)/'),
    forbid(
      'only-drivers-know-firmware',
      '^(src|native|hub|server|core/src/(?!firmware/))',
      '^core/src/firmware/(open|stock)/'
    ),
    ...LAYERS.slice(1).map((layer, above) =>
      forbid(
        'imports-run-downward',
        `^src/(${layer})/`,
        `^src/(${LAYERS.slice(0, above + 1).join('|')})/`
      )
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/(dist|\\.expo)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
