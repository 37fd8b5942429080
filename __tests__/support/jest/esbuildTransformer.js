const {pathToFileURL} = require('node:url');

const {transformSync} = require('esbuild');

/** Compiles the code that needs no React Native preset, at a fraction of the cost of Babel. */
module.exports = {
  process(sourceText, sourcePath) {
    return transformSync(sourceText, {
      sourcefile: sourcePath,
      loader: sourcePath.endsWith('.tsx') ? 'tsx' : 'ts',
      jsx: 'automatic',
      format: 'cjs',
      target: 'node20',
      supported: {'dynamic-import': false},
      define: {'import.meta.url': JSON.stringify(pathToFileURL(sourcePath))},
      sourcemap: 'both',
    });
  },
};
