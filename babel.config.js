module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: ['GALBE_API_URL', 'GALBE_SUPPORT_EMAIL'] },
    ],
    // Metro cannot parse zod's `export * as` without this plugin.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
