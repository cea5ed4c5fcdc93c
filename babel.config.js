module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Expo's preset leaves import() to Metro, and Jest cannot run it.
  overrides: api.env('test')
    ? [{ test: ['./lib', './features'], plugins: ['@babel/plugin-transform-dynamic-import'] }]
    : [],
});
