const {createHash} = require('node:crypto');

const {version} = require('typescript/package.json');

function getOptions(filePath) {
  return {
    // TypeScript keeps the module syntax of an .mjs file.
    fileName: filePath.replace(/\.mjs$/, '.js'),
    compilerOptions: {
      esModuleInterop: true,
      jsx: 'react-jsx',
      module: 'commonjs',
      sourceMap: !filePath.includes('node_modules'),
      target: 'es2022',
    },
  };
}

/**
 * A Jest transformer for files that need no Babel plugin. It is faster than babel-jest.
 * Its exports are plain properties, whereas esbuild's getters slow down each call of an imported function.
 */
module.exports = {
  getCacheKey: (source, filePath) =>
    createHash('sha1')
      .update(JSON.stringify([version, getOptions(filePath)]))
      .update(source)
      .digest('hex'),
  process(source, filePath) {
    // Loaded here, because a run with a warm cache does not need the compiler.
    const {transpileModule} = require('typescript');
    const {outputText, sourceMapText} = transpileModule(
      source,
      getOptions(filePath),
    );
    return {code: outputText, map: sourceMapText};
  },
};
