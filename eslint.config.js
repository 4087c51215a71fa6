const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A directory imports only directories on earlier lines.
const DIRECTORY_LAYERS = [
    ['constants'],
    ['utils', 'locales'],
    ['services'],
    ['hooks'],
    ['components'],
    ['features/preferences'],
    ['features/auth'],
    ['features/connection'],
    ['features/protection'],
    ['features/configuration'],
    ['features/live', 'features/archives', 'features/clock', 'features/firmware'],
    ['features/visits'],
    ['features/home', 'features/device', 'features/settings'],
    ['stores', 'app'],
    ['AppProviders.jsx', 'nativeAdapters.js'],
    ['App.jsx'],
    ['index.js', 'dev'],
    ['test'],
    ['benchmarks'],
];

const importZones = DIRECTORY_LAYERS.slice(0, -1).flatMap((layer, layerIndex) =>
    layer.map((target) => ({
        target,
        from: DIRECTORY_LAYERS.slice(layerIndex)
            .flat()
            .filter((directory) => directory !== target),
        message: 'Imports point one way; see docs/architecture.md.',
    })),
);

const MISSING_ON_PHONE = "The phone's JavaScript runtime does not implement it.";

module.exports = defineConfig([
    globalIgnores(['server', 'android', 'ios', 'dist', 'dev/public', '**/.expo', 'services/api/schema.d.ts']),
    expoConfig,
    {
        linterOptions: { noInlineConfig: true },
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'no-console': 'error',
            'no-empty': 'error',
            'no-nested-ternary': 'error',
            'no-shadow': 'error',
            'prefer-const': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-restricted-paths': ['error', { zones: importZones }],
            // The resolver does not read the `exports` maps of these packages.
            'import/no-unresolved': ['error', { ignore: ['^lucide-react-native/icons/', '^crc/', '^crypto-es'] }],
            'no-restricted-imports': [
                'error',
                { name: 'lucide-react-native', message: 'Import each icon by path; the index adds 2.6 MB.' },
                { name: 'date-fns', message: 'Import each function by path.' },
                { name: 'date-fns/locale', message: 'Import each locale by path.' },
                { name: '@expo-google-fonts/sora', message: 'Import each font weight by path.' },
            ],
            'no-restricted-properties': [
                'error',
                { property: 'throwIfAborted', message: MISSING_ON_PHONE },
                { property: 'toSorted', message: MISSING_ON_PHONE },
                { object: 'Promise', property: 'withResolvers', message: MISSING_ON_PHONE },
                { object: 'Intl', property: 'RelativeTimeFormat', message: MISSING_ON_PHONE },
                { object: 'Intl', property: 'ListFormat', message: MISSING_ON_PHONE },
            ],
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        "MemberExpression[property.name='reason']:matches([object.name=/signal$/i], [object.property.name='signal'])",
                    message: `signal.reason: ${MISSING_ON_PHONE}`,
                },
                {
                    selector: "Property[key.name='textTransform']",
                    message: 'textTransform breaks the Turkish i and units; write capitals in the locale files.',
                },
            ],
        },
    },
    {
        files: ['**/*.test.{js,jsx}', 'test/**'],
        languageOptions: { globals: { ...globals.jest, ...globals.node } },
    },
    {
        files: ['**/*.test.{js,jsx}'],
        extends: [jestPlugin.configs['flat/recommended']],
        // A test beside its module imports the simulator and the fakes.
        rules: { 'import/no-restricted-paths': 'off' },
    },
    {
        files: ['**/*.config.js', '**/*.mjs', 'plugins/**', 'benchmarks/**'],
        languageOptions: { globals: globals.node },
        rules: { 'no-console': 'off' },
    },
    {
        files: ['dev/**'],
        rules: { 'no-console': 'off' },
    },
]);
