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
  'polylabel',
  'standard-navigation',
  'tinyqueue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};
