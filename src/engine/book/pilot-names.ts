import anyAscii from 'any-ascii'

/** What instruments write until they are given a name. */
const NO_NAME = /^(pilot|name|user|your|my|no|not|set|enter|here)$/

/** A book has thousands of flights and few names. */
const spelt = new Map<string, readonly string[]>()

/** An instrument writes Müller as Muller or Mueller. */
const wordsOf = (name: string): string[] => {
    const words =
        spelt.get(name) ??
        anyAscii(name)
            .toLowerCase()
            .replace(/([aou])e/g, '$1')
            .match(/[a-z0-9]+/g) ??
        []
    spelt.set(name, words)
    return words.every(word => NO_NAME.test(word)) ? [] : [...words]
}

/**
 * Whether two headers name different pilots. They do not if either is empty, or if each word of the
 * shorter begins a word of the longer, in any order: "A. Muster", "MUSTER Anna" and "Anna" are one pilot.
 */
export const namesConflict = (one: string, other: string): boolean => {
    if (one === other || !one || !other) return false
    const [few, many] = [one, other]
        .map(wordsOf)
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
