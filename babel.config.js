module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Omits the Paper components that the app does not import.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
