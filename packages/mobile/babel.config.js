// The worklets plugin compiles the functions that run on the camera thread.
module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
};
