const moduleNameMapper = {
    '^@vario/(.*)$': '<rootDir>/src/$1',
    // Its light entry is exported for `import` alone.
    '^@zip.js/zip.js/': '@zip.js/zip.js',
}
const modulePathIgnorePatterns = ['<rootDir>/dist']
const esmOnly = [
    '@exodus',
    '@noble',
    '(geotiff/node_modules/)?quick-lru',
    'any-ascii',
    'lineclip',
    'metar-taf-parser',
]
const untranspiled = [
    ...esmOnly,
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    '@?expo',
    '@dr.pogodin',
    '@reduxjs',
    'gifted-charts-core',
    'immer',
    'react-redux',
    'standard-navigation',
]

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            displayName: 'node',
            testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
            transform: {
                '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }],
            },
            transformIgnorePatterns: [`node_modules/(?!${esmOnly.join('|')})`],
            // Looking Math up through the sandbox slows numeric tests many times over.
            sandboxInjectedGlobals: ['Math'],
            moduleNameMapper,
            modulePathIgnorePatterns,
        },
        {
            displayName: 'app',
            preset: 'jest-expo',
            setupFiles: [
                'react-native-gesture-handler/jestSetup.js',
                '<rootDir>/__tests__/support/phone-setup.js',
            ],
            testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
            resolver: 'react-native-worklets/jest/resolver.js',
            transformIgnorePatterns: [
                `node_modules/(?!${untranspiled.join('|')})`,
            ],
            moduleNameMapper,
            modulePathIgnorePatterns,
        },
    ],
}
