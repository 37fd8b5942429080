const {transformSync} = require('esbuild');

/** Compiles TypeScript for the tests that need no React Native, at a fraction of Babel's cost. */
module.exports = {
  process(sourceText, sourcePath) {
    return transformSync(sourceText, {
      sourcefile: sourcePath,
      loader: sourcePath.endsWith('.tsx') ? 'tsx' : 'ts',
      jsx: 'automatic',
      format: 'cjs',
      target: 'node20',
      supported: {'dynamic-import': false},
      sourcemap: 'both',
    });
  },
};
