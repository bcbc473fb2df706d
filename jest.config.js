// Packages that publish no CommonJS build.
const ES_MODULE_PACKAGES = [
    '@noble',
    '@scure',
    'dom-serializer',
    'domelementtype',
    'domhandler',
    'domutils',
    'entities',
    'hpke',
    'htmlparser2',
    'qr',
];
// Packages whose React Native build is untranspiled.
const REACT_NATIVE_PACKAGES = [
    '@?expo[^/]*',
    '@?react-native[^/]*',
    '@likashefqet',
    '@react-navigation',
    '@shopify',
    'immer',
    'nanoid',
    'react-redux',
    'standard-navigation',
];
const REACT_DIRECTORIES = '{components,hooks,navigation,pages,platform,global/i18n,global/theme}';
const SERVER_SETUP_FILES = [
    '<rootDir>/tests/support/jest/reduceScryptCost.js',
    '<rootDir>/tests/support/jest/registerCleanup.js',
];
// Listed last, so that its check runs after the other `afterEach` hooks.
const CONSOLE_SETUP_FILE = '<rootDir>/tests/support/jest/failOnConsoleOutput.js';

const sourceAlias = { '^~/(.*)$': '<rootDir>/src/$1' };
const common = {
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts', '<rootDir>/tests'],
    moduleNameMapper: sourceAlias,
};
const realServer = {
    globalSetup: '<rootDir>/tests/support/jest/globalSetup.js',
    globalTeardown: '<rootDir>/tests/support/jest/globalTeardown.js',
};

function createIgnorePattern(transformedPackages) {
    return `/node_modules/(?!(.*/node_modules/)?(${transformedPackages.join('|')})/)`;
}

const headless = {
    ...common,
    transform: {
        '\\.js$': [
            'babel-jest',
            {
                configFile: false,
                plugins: [
                    '@babel/plugin-transform-export-namespace-from',
                    '@babel/plugin-transform-dynamic-import',
                    '@babel/plugin-transform-modules-commonjs',
                ],
            },
        ],
    },
    transformIgnorePatterns: [createIgnorePattern(ES_MODULE_PACKAGES)],
};

function createPhoneProject(platform) {
    return {
        ...common,
        ...realServer,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: [`<rootDir>/src/${REACT_DIRECTORIES}/**/*.test.js`, '<rootDir>/tests/acceptance/**/*.test.js'],
        resolver: 'react-native-reanimated/jest/resolver',
        setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
        setupFilesAfterEnv: [...SERVER_SETUP_FILES, '<rootDir>/tests/support/jest/setUpPhone.js', CONSOLE_SETUP_FILE],
        moduleNameMapper: {
            ...sourceAlias,
            // The `react-native` export condition selects axios's XMLHttpRequest build, which Jest cannot run.
            '^axios$': require.resolve('axios'),
        },
        transformIgnorePatterns: [
            createIgnorePattern([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
            '/node_modules/(@react-native/babel-[^/]+|react-native-worklets/plugin)/',
        ],
    };
}

module.exports = {
    passWithNoTests: false,
    testTimeout: 120_000,
    // RTK Query keeps a 500 ms timer after a store's last action, which outlasts the default of 500 ms.
    workerGracefulExitTimeout: 5000,
    workerIdleMemoryLimit: '1500MB',
    projects: [
        {
            ...headless,
            displayName: 'unit',
            testMatch: ['<rootDir>/{src,dev,scripts}/**/*.test.js', `!**/src/${REACT_DIRECTORIES}/**`],
            setupFilesAfterEnv: [CONSOLE_SETUP_FILE],
        },
        {
            ...headless,
            ...realServer,
            displayName: 'integration',
            testMatch: ['<rootDir>/tests/integration/**/*.test.js'],
            setupFilesAfterEnv: [...SERVER_SETUP_FILES, CONSOLE_SETUP_FILE],
        },
        createPhoneProject('android'),
        createPhoneProject('ios'),
    ],
};
