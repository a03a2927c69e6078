module.exports = {
    semi: false,
    tabWidth: 4,
    singleQuote: true,
    arrowParens: 'avoid',
    bracketSameLine: true,
}
