const { transformSync } = require('esbuild');

/** Converts a module that needs no Babel plugin to CommonJS, about ten times faster than Babel does. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      sourcemap: true,
      supported: { 'dynamic-import': false },
    }),
};
