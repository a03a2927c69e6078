import anyAscii from 'any-ascii'

/** An instrument writes Müller as Muller or Mueller. */
const wordsOf = (name: string): string[] =>
    anyAscii(name)
        .toLowerCase()
        .replace(/([aou])e/g, '$1')
        .match(/[a-z0-9]+/g) ?? []

/** What instruments write until they are given a name. */
const NO_NAME = /^(pilot|name|user|your|my|no|not|set|enter|here)$/

/**
 * Whether two headers name different pilots. They do not if either is empty, or if each word of the
 * shorter begins a word of the longer, in any order: "A. Muster", "MUSTER Anna" and "Anna" are one pilot.
 */
export const namesConflict = (one: string, other: string): boolean => {
    const [few, many] = [one, other]
        .map(wordsOf)
        .map(words => (words.every(word => NO_NAME.test(word)) ? [] : words))
        .sort((a, b) => a.length - b.length)
    if (few.join('') === many.join('')) return false
    // A long word finds its match before an initial can take it.
    for (const word of few.sort((a, b) => b.length - a.length)) {
        const exact = many.indexOf(word)
        const match =
            exact >= 0
                ? exact
                : many.findIndex(
                      each => each.startsWith(word) || word.startsWith(each),
                  )
        if (match < 0) return true
        many.splice(match, 1)
    }
    return false
}
