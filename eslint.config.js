const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = ['navigation', 'pages', 'components', 'hooks', 'store', 'global'].map(layer => `./src/${layer}`);
const MISSING_ON_PHONE = 'Hermes or React Native does not provide it.';

const missingGlobals = [
    'Blob',
    'Buffer',
    'DOMParser',
    'WebAssembly',
    'alert',
    'close',
    'confirm',
    'document',
    'event',
    'history',
    'indexedDB',
    'length',
    'localStorage',
    'location',
    'name',
    'navigator',
    'open',
    'origin',
    'screen',
    'sessionStorage',
    'status',
    'window',
];
const missingProperties = [
    { property: 'toSorted' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'RegExp', property: 'escape' },
    { object: 'StyleSheet', property: 'absoluteFillObject' },
    { object: 'Uint8Array', property: 'fromBase64' },
    ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(property => ({ object: 'Intl', property })),
];
const barrelImports = [{ name: 'date-fns', message: 'The index loads every function. Import `date-fns/<function>`.' }];
const importZones = [
    ...LAYERS.slice(1).map((target, index) => ({
        target,
        from: LAYERS.slice(0, index + 1),
        message: 'Imports run one way: navigation > pages > components > hooks > store > global.',
    })),
    {
        target: [...LAYERS, './App.js'],
        from: './src/platform',
        message: 'Only entry points import platform/. Use `services`.',
    },
    {
        target: '.',
        from: ['./dev', './tests', './scripts', './benchmarks'],
        message: 'Production code imports no development code.',
    },
];

module.exports = defineConfig([
    globalIgnores([
        '.data/',
        '**/.expo/',
        '**/dist/',
        'android/',
        'ios/',
        'coverage/',
        'dev/browser/public/',
        'playwright-report/',
        'server/',
        'src/global/api/schema.d.ts',
        'test-results/',
    ]),
    expoConfig,
    {
        settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
        rules: {
            curly: 'error',
            'import/named': 'error',
        },
    },
    // Parsing every imported package for its exports takes minutes.
    { settings: { 'import/ignore': ['node_modules'] } },
    {
        files: ['index.js', 'App.js', 'src/**'],
        ignores: ['**/__tests__/**'],
        rules: {
            'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
            'import/no-restricted-paths': ['error', { zones: importZones }],
            'no-restricted-globals': ['error', ...missingGlobals.map(name => ({ name, message: MISSING_ON_PHONE }))],
            'no-restricted-imports': ['error', { paths: barrelImports }],
            'no-restricted-properties': [
                'error',
                ...missingProperties.map(entry => ({ ...entry, message: MISSING_ON_PHONE })),
            ],
        },
    },
    {
        files: ['src/global/**'],
        ignores: ['src/global/{i18n,theme}/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    paths: barrelImports,
                    patterns: [{ regex: '^@?(react|expo)($|[-/])', message: 'global/ also runs on Node. Use `services`.' }],
                },
            ],
        },
    },
    {
        files: ['*.config.js', '{benchmarks,dev,scripts,tests}/**', '**/__tests__/**'],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
    },
]);
