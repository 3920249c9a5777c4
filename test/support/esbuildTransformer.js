const {createHash} = require('node:crypto');
const path = require('node:path');

const esbuild = require('esbuild');

const LOADERS = {'.ts': 'ts', '.tsx': 'tsx'};

function getOptions(filePath) {
  return {
    format: 'cjs',
    jsx: 'automatic',
    loader: LOADERS[path.extname(filePath)] ?? 'jsx',
    sourcefile: filePath,
    sourcemap: !filePath.includes('node_modules'),
    target: 'node20',
  };
}

/** A Jest transformer for files that need no Babel plugin. It is many times faster than babel-jest. */
module.exports = {
  getCacheKey: (source, filePath) =>
    createHash('sha1')
      .update(JSON.stringify([esbuild.version, getOptions(filePath)]))
      .update(source)
      .digest('hex'),
  process(source, filePath) {
    const {code, map} = esbuild.transformSync(source, getOptions(filePath));
    return {code, map: map || undefined};
  },
};
