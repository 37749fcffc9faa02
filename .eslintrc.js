// A layer imports only from the layers listed before it.
const layers = [
  ['domain'],
  ['storage', 'api', 'ports'],
  ['services'],
  ['hooks', 'stores'],
  ['components', 'features'],
  ['screens'],
];

const toPaths = directories => directories.map(name => `./src/${name}`);

const layerZones = layers.slice(0, -1).map((directories, index) => ({
  target: toPaths(directories),
  // Generated API types are the vocabulary of every layer.
  from: toPaths(layers.slice(index + 1).flat()).map(path =>
    path === './src/api' ? './src/api/!(*.gen).ts' : `${path}/**`,
  ),
  message: 'Imports point from screens towards domain.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', '/screenshots/', 'test-results/', '*.gen.ts'],
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx'] } } },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: ['./src', './index.js'],
            from: ['./dev', './test', './bench', './scripts'],
            message: 'The app must not import development code.',
          },
          {
            target: ['./src/!(adapters)/**', './src/*.tsx'],
            from: './src/adapters',
            message: 'Only index.js imports adapters.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.mts'],
      rules: { 'no-undef': 'off', 'no-unused-vars': 'off' },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
