import type { Job } from '@vario/engine/job'
import { SaxesParser } from 'saxes'
import { gpxRecords } from '@vario/formats/waypoints/gpx'
import { kmlRecords } from '@vario/formats/waypoints/kml'
import { type Findings, type TextReader, quoted } from './findings'
import type { XmlElement, XmlRecords } from './xml-element'

/** GPX and KML nest a dozen deep. */
const MAX_DEPTH = 100
/** An `&` that begins no entity, as hand-edited names have; the parser would swallow everything up to the next `;`. */
const BARE_AMPERSAND = /&(?!#?\w{1,8};)/g

const FORMATS: Record<string, (findings: Findings) => XmlRecords> = {
    gpx: gpxRecords,
    kml: kmlRecords,
    document: kmlRecords,
}

const localName = (name: string): string =>
    name.slice(name.indexOf(':') + 1).toLowerCase()

/** Streams GPX or KML. Only one record at a time is held as a tree. */
export const xmlReader = (findings: Findings): TextReader => {
    const parser = new SaxesParser()
    const open: XmlElement[] = []
    let records: XmlRecords | undefined
    let depth = 0
    let heldBack = ''
    let lastErrorLine = 0

    const readRecord = (record: XmlElement): void =>
        findings.attempt(record.line, () => records?.read(record))
    const addText = (text: string): void => {
        if (open.length > 0) open[open.length - 1].text += text
    }
    parser.on('text', addText)
    parser.on('cdata', text => addText(text.replace(/&amp;/g, '&')))
    parser.on('opentag', tag => {
        const name = localName(tag.name)
        if (++depth > MAX_DEPTH)
            throw new Error(
                `its XML is nested more than ${MAX_DEPTH} deep at line ${parser.line}`,
            )
        if (!records) {
            if (!Object.keys(FORMATS).includes(name))
                throw new Error(
                    `its XML is ${quoted(tag.name)}, not GPX or KML`,
                )
            records = FORMATS[name](findings)
        }
        const isRecord = records.names.includes(name)
        if (open.length === 0 && !isRecord) return
        // Records never nest, so the one before has lost its end tag, and must not swallow the rest.
        if (isRecord && open.length > 0) {
            findings.note(
                open[0].line,
                `The XML is damaged: ${quoted(open[0].name)} is not closed`,
            )
            readRecord(open.splice(0)[0])
        }
        const element: XmlElement = {
            name,
            line: parser.line,
            attributes: tag.attributes,
            text: '',
            children: [],
        }
        open[open.length - 1]?.children.push(element)
        open.push(element)
    })
    parser.on('closetag', () => {
        depth--
        const element = open.pop()
        if (element && open.length === 0) readRecord(element)
    })
    parser.on('error', error => {
        const cause = error.message.replace(/^\d+:\d+: /, '')
        // A blank line above the declaration does no harm, and one fault sets off several errors.
        if (
            parser.line === lastErrorLine ||
            cause.includes('XML declaration must')
        )
            return
        lastErrorLine = parser.line
        findings.note(parser.line, `The XML is damaged or cut short: ${cause}`)
    })

    const feed = (text: string): void =>
        void parser.write(text.replace(BARE_AMPERSAND, '&amp;'))

    return {
        *write(piece): Job<void> {
            const text = heldBack + piece
            // The next piece may finish an entity.
            heldBack = /&#?\w{0,8}$/.exec(text.slice(-10))?.[0] ?? ''
            feed(text.slice(0, text.length - heldBack.length))
            yield
        },
        end: () => {
            feed(heldBack)
            parser.close()
        },
    }
}
