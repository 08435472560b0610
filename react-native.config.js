// `npx react-native-asset` links these directories into the native projects.
module.exports = {
  assets: ['./assets/fonts'],
};
