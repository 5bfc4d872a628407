/** The app's folders, top down. Each imports only from those after it. */
const LAYERS = [
  'App.tsx',
  'navigation',
  'screens',
  'components',
  'contexts',
  'tasks',
  'push',
  'api',
  'device',
];

const layerZones = LAYERS.flatMap((layer, depth) =>
  LAYERS.slice(0, depth).map(above => ({
    target: `./src/${layer}`,
    from: `./src/${above}`,
    except: above === 'navigation' ? ['./routes.ts'] : [],
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
);

const PARTS = ['./src', './server', './backoffice', './preview'];

const partZones = ['./src', './server', './backoffice', './contract'].map(
  target => ({
    target,
    from: PARTS.filter(part => part !== target),
    message: 'The app, the server and the back office share only contract/.',
  }),
);

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', 'android/', 'ios/', 'vendor/', 'coverage/'],
  settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}}},
  rules: {
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: [...layerZones, ...partZones]},
    ],
    'no-console': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: [
        'server/**',
        'scripts/**',
        'bench/**',
        'e2e/**',
        'preview/**',
        '__tests__/**',
      ],
      env: {node: true},
    },
    {
      // Commands print for the person who ran them.
      files: ['server/src/cli/**', 'scripts/**', 'bench/**', 'preview/demo.ts'],
      rules: {'no-console': 'off'},
    },
  ],
};
