module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Metro cannot parse zod's `export * as` without the first plugin. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
