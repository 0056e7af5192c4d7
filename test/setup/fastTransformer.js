const { createTransformer: createBabelTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

// Babel's plugins hoist jest.mock and compile worklets. Its namespace imports are also writable, for jest.spyOn.
const BABEL_SOURCE_PATTERN = /jest\.(mock|spyOn)|'worklet'|react-native-reanimated|Gesture\./;

const transformWithEsbuild = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    loader: 'default',
    jsx: 'automatic',
    format: 'cjs',
    sourcemap: true,
    supported: { 'dynamic-import': false },
  });

/** Uses esbuild, which is about ten times faster, for each module that needs no Babel plugin. */
exports.createTransformer = (babelOptions) => {
  const babelTransformer = createBabelTransformer(babelOptions);
  return {
    process: (source, path, options) =>
      BABEL_SOURCE_PATTERN.test(source)
        ? babelTransformer.process(source, path, options)
        : transformWithEsbuild(source, path),
  };
};
