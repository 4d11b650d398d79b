module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Required by @formatjs/intl-pluralrules.
    '@babel/plugin-transform-class-static-block',
    // Required by clipper2-ts and htmlparser2.
    '@babel/plugin-transform-export-namespace-from',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
