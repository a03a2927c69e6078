const js = require('@eslint/js')
const hooks = require('eslint-plugin-react-hooks')
const prettier = require('eslint-config-prettier')
const ts = require('typescript-eslint')

const SCREENS = ['screens', 'components', 'navigation']
const STATE = ['hooks', 'store', 'context', 'theme']
const PLATFORM = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', 'node:*']

const layers = names =>
    names.flatMap(name => [`@vario/${name}`, `@vario/${name}/*`])

/** Imports go one way: screens → hooks and store → services → formats and engine. */
const forbid = (files, group) => ({
    files,
    rules: {
        'no-restricted-imports': [
            'error',
            {
                patterns: [
                    {
                        group,
                        message:
                            'This layer must not depend on that one: see docs/architecture.md.',
                    },
                    {
                        regex: '^\\.\\./',
                        message: 'Leave a folder through the @vario/ alias.',
                    },
                ],
            },
        ],
    },
})

module.exports = ts.config(
    {
        ignores: [
            'dist',
            '.cache',
            '.expo',
            'android',
            'ios',
            'coverage',
            'test-results',
        ],
    },
    js.configs.recommended,
    ts.configs.recommended,
    prettier,
    {
        plugins: { 'react-hooks': hooks },
        rules: {
            'react-hooks/rules-of-hooks': 'error',
            'react-hooks/exhaustive-deps': 'error',
            eqeqeq: 'error',
            'sort-imports': [
                'error',
                {
                    memberSyntaxSortOrder: [
                        'none',
                        'all',
                        'single',
                        'multiple',
                    ],
                    allowSeparatedGroups: true,
                },
            ],
            '@typescript-eslint/no-unused-vars': [
                'error',
                { argsIgnorePattern: '^_', ignoreRestSiblings: true },
            ],
        },
    },
    {
        files: ['{src,globe,server,tools}/**/*.{ts,tsx}'],
        rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
        files: ['**/*.js', '{__tests__,__mocks__,e2e}/**'],
        rules: {
            'no-undef': 'off',
            '@typescript-eslint/no-require-imports': 'off',
        },
    },
    {
        files: ['src/{screens,components,navigation}/**'],
        rules: {
            '@typescript-eslint/no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            group: layers(['services']),
                            allowTypeImports: true,
                            message: 'Reach a service through a hook.',
                        },
                    ],
                },
            ],
        },
    },
    forbid(['src/{hooks,store,context,theme}/**'], layers(SCREENS)),
    forbid(['src/{services,models}/**'], layers([...SCREENS, ...STATE])),
    {
        // The runtime is given its devices, and holds all the state.
        ...forbid(
            ['src/services/data/**'],
            [...layers([...SCREENS, ...STATE, 'services/device']), ...PLATFORM],
        ),
        ignores: ['src/services/data/instance.ts'],
    },
    {
        files: ['src/services/data/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        ':matches(Program, ExportNamedDeclaration) > VariableDeclaration[kind=let]',
                    message:
                        'Keep state in a part of the runtime: see docs/architecture.md.',
                },
            ],
        },
    },
    {
        files: ['{__tests__,e2e,fixtures}/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: ['**/tools/bench/**'] },
            ],
        },
    },
    {
        files: ['src/navigation/**'],
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    forbid(
        ['src/{engine,formats,utils}/**'],
        [...layers([...SCREENS, ...STATE, 'services', 'models']), ...PLATFORM],
    ),
    {
        files: ['src/{engine,formats}/**'],
        rules: {
            'no-restricted-globals': [
                'error',
                'setTimeout',
                'setInterval',
                'setImmediate',
                'performance',
                'fetch',
            ],
            'no-restricted-properties': [
                'error',
                { object: 'Date', property: 'now' },
                { object: 'Math', property: 'random' },
            ],
        },
    },
)
