// Expected timestamps in tests are written for UTC+03:00.
process.env.TZ = 'Europe/Istanbul';

const BABEL_PACKAGE_PREFIXES = ['(jest-)?react-native', '@react-native', 'expo', '@expo', 'standard-navigation'];

// These have no Flow syntax and need no Babel plugin in tests. Babel would take a minute a preset to compile them.
const ESBUILD_PACKAGE_PREFIXES = [
    '@shopify',
    'victory-native',
    'd3-',
    'internmap',
    'lucide-react-native',
    'crypto-es',
    'expo-router',
    'react-native-(reanimated|worklets|gesture-handler|svg|screens)',
];

const commonConfig = {
    transformIgnorePatterns: [
        `/node_modules/(?!${[...BABEL_PACKAGE_PREFIXES, ...ESBUILD_PACKAGE_PREFIXES].join('|')})`,
    ],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/package.json'],
};

/** Tests that import React Native run once for each platform: `*.test.jsx` and `*.native.test.js`. */
function createPlatformProject(platform) {
    return {
        ...commonConfig,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['**/*.test.jsx', '**/*.native.test.js'],
        testEnvironment: '@shopify/react-native-skia/jestEnv.js',
        resolver: 'react-native-worklets/jest/resolver',
        transform: {
            [`/node_modules/(${ESBUILD_PACKAGE_PREFIXES.join('|')}).*\\.(m?js|tsx?)$`]: [
                '<rootDir>/test/libraryTransformer.js',
                { platform },
            ],
            '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }],
        },
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/setupPlatform.js'],
    };
}

module.exports = {
    // With a cold cache, a file's first test also waits for Babel to compile the routes and their libraries.
    testTimeout: 240_000,
    // The default leaves one core idle, which is half of a two-core machine.
    maxWorkers: '100%',
    // Skia's test environment never releases a test file's memory.
    workerIdleMemoryLimit: '1GB',
    projects: [
        {
            ...commonConfig,
            displayName: 'unit',
            testMatch: ['**/*.test.js', '!**/*.native.test.js'],
            transform: { '\\.m?jsx?$': 'babel-jest' },
        },
        createPlatformProject('ios'),
        createPlatformProject('android'),
    ],
};
