const { transformSync } = require('esbuild');

/** A Jest transformer for modules that need only their types, JSX and ES modules compiled. */
module.exports = {
  process(sourceText, sourcePath) {
    return transformSync(sourceText, {
      format: 'cjs',
      jsx: 'automatic',
      loader: sourcePath.endsWith('.ts') ? 'ts' : 'tsx',
      sourcefile: sourcePath,
      sourcemap: true,
    });
  },
};
