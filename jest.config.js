// Expected timestamps in tests are written for UTC+03:00.
process.env.TZ = 'Europe/Istanbul';

const TRANSFORMED_PACKAGE_PREFIXES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    '@shopify',
    'victory-native',
    'd3-',
    'internmap',
    'lucide-react-native',
    'crypto-es',
];

const commonConfig = {
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/package.json'],
};

/** Tests that import React Native run once for each platform: `*.test.jsx` and `*.native.test.js`. */
function createPlatformProject(platform) {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    return {
        ...commonConfig,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['**/*.test.jsx', '**/*.native.test.js'],
        testEnvironment: '@shopify/react-native-skia/jestEnv.js',
        resolver: 'react-native-worklets/jest/resolver',
        transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/setupPlatform.js'],
    };
}

module.exports = {
    // With a cold cache, a file's first test also waits for Babel to compile the routes and their libraries.
    testTimeout: 240_000,
    // The default leaves one core idle, which is half of a two-core machine.
    maxWorkers: '100%',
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
