const { transformSync } = require('esbuild');

/** A Jest transformer for libraries that need only their TypeScript, JSX and ES modules converted. */
module.exports = {
    process: (source, path, { transformerConfig: { platform } }) =>
        transformSync(source, {
            loader: path.endsWith('.ts') ? 'ts' : 'tsx',
            format: 'cjs',
            jsx: 'automatic',
            target: 'node20',
            define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
        }),
};
