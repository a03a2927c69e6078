import { XMLValidator } from 'fast-xml-parser'
import assert from 'node:assert/strict'
import { createRequire } from 'node:module'
import { readFileSync } from 'node:fs'
import { run, tracked } from './run'

/** The part of tree-sitter that is used. It is installed apart, in grammars/. */
interface SyntaxParser {
    setLanguage(grammar: unknown): void
    parse(text: string): {
        rootNode: {
            hasError: boolean
            descendantsOfType(
                type: string,
            ): { startPosition: { row: number } }[]
        }
    }
}

const load = createRequire(`${__dirname}/grammars/`)

const parseAll = (files: string[], grammar: string): string => {
    const parser: SyntaxParser = new (load('tree-sitter'))()
    parser.setLanguage(load(grammar))
    for (const file of files) {
        const { rootNode } = parser.parse(readFileSync(file, 'utf8'))
        const line =
            rootNode.descendantsOfType('ERROR')[0]?.startPosition.row ?? 0
        assert(!rootNode.hasError, `${file}:${line + 1}: syntax error`)
    }
    return `${files.length} files`
}

export const checkSwift = (): string =>
    parseAll(tracked('ios/*.swift'), 'tree-sitter-swift')

export const checkObjectiveC = (): string =>
    parseAll(tracked('ios/*.m', 'ios/*.h'), 'tree-sitter-objc')

/** ktlint parses with the Kotlin compiler's own parser. */
export const checkKotlin = (): string => {
    const files = tracked('android/*.kt')
    run('ktlint', ...files)
    return `${files.length} files`
}

/** Stops before names are resolved, which would need Gradle and Android's plug-in. */
const PARSE_GROOVY = `
    def unit = new org.codehaus.groovy.control.CompilationUnit()
    args.each { unit.addSource(it.replaceAll('\\\\W', '_'), new File(it).text) }
    unit.compile(org.codehaus.groovy.control.Phases.CONVERSION)
`

export const checkGradle = (): string => {
    const files = tracked('android/*.gradle')
    run('groovy', '-e', PARSE_GROOVY, ...files)
    return `${files.length} files`
}

export const checkXml = (): string => {
    const files = tracked('android/*.xml', 'ios/*.plist', 'ios/*.storyboard')
    for (const file of files)
        assert.equal(
            XMLValidator.validate(readFileSync(file, 'utf8')),
            true,
            `${file} is not well-formed`,
        )
    return `${files.length} files`
}
