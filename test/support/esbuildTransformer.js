const {createHash} = require('node:crypto');
const path = require('node:path');

const esbuild = require('esbuild');

const OPTIONS = {format: 'cjs', jsx: 'automatic', target: 'node20'};
const LOADERS = {'.ts': 'ts', '.tsx': 'tsx'};

/** A Jest transformer for libraries without Flow syntax, many times faster than Babel. */
module.exports = {
  getCacheKey: (source, filePath) =>
    createHash('sha1')
      .update(JSON.stringify([esbuild.version, OPTIONS, filePath]))
      .update(source)
      .digest('hex'),
  process: (source, filePath) => ({
    code: esbuild.transformSync(source, {
      ...OPTIONS,
      loader: LOADERS[path.extname(filePath)] ?? 'jsx',
    }).code,
  }),
};
