const { transformSync } = require('esbuild');

/** Compiles code that needs none of Expo's Babel plugins, in a fraction of Babel's time. */
exports.process = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    loader: 'default',
    format: 'cjs',
    sourcemap: true,
    // Jest cannot run import().
    supported: { 'dynamic-import': false },
  });
