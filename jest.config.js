const ES_MODULE_PACKAGES = [
  '(@|jest-)?react-native[^/]*',
  '@dr.pogodin',
  '@exodus',
  '@formatjs',
  '@gorhom',
  '@react-navigation',
  '@sayem314',
  '@shopify',
  'clipper2-ts',
  'dom(elementtype|handler|utils|-serializer)',
  'entities',
  'htmlparser2',
  'lucide[^/]*',
  'nanoid',
  'plist',
  'polylabel',
  'standard-navigation',
  'tinyqueue',
];

const babelTransform = ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  // Use the source, as Metro does. Worklets in the CommonJS build capture all of `react-native`.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['<rootDir>/test/setup/hermes.ts'],
  transform: { '^.+\\.(js|ts|tsx)$': babelTransform, '\\.mjs$': babelTransform },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 60_000,
  // Tests without JSX skip the UI set-up, which takes seconds to load.
  projects: [
    { ...sharedConfig, displayName: 'logic', testMatch: ['**/*.test.ts'] },
    {
      ...sharedConfig,
      displayName: 'ui',
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/ui.ts'],
    },
  ],
};
