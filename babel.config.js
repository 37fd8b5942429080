module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The same root-relative import paths as `paths` in tsconfig.json.
    ['module-resolver', {alias: {'^(src|domain|functions|dev|__tests__)/(.+)': './\\1/\\2'}, cwd: __dirname}],
    'react-native-worklets/plugin',
  ],
};
