module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['./config/inlineIcons.babel.js'],
  // Metro does not shake trees; Paper's plugin imports only the components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
