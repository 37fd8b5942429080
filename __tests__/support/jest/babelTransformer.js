const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');
const path = require('node:path');

const {createTransformer} = require('babel-jest');

const PLUGIN_PATH = require.resolve('./dynamicImportPlugin');
const TOOLCHAIN_PATHS = [
  require.resolve('./babelTransformer'),
  PLUGIN_PATH,
  require.resolve('../../../babel.config.js'),
  require.resolve('../../../package-lock.json'),
];
const toolchainHash = TOOLCHAIN_PATHS.reduce(
  (hash, filePath) => hash.update(readFileSync(filePath)),
  createHash('sha256'),
);

/**
 * babel-jest, with a cache key that depends neither on the Jest project nor on the checkout's location,
 * so that React Native is compiled once for all of them.
 */
module.exports = {
  canInstrument: true,
  process: createTransformer({plugins: [PLUGIN_PATH]}).process,
  getCacheKey: (sourceText, sourcePath, {config, instrument}) =>
    toolchainHash
      .copy()
      .update(
        JSON.stringify([
          path.relative(config.rootDir, sourcePath),
          instrument,
          process.env.NODE_ENV,
          sourceText,
        ]),
      )
      .digest('hex'),
};
