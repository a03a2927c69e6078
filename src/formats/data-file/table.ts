import Papa from 'papaparse'
import { BadRecord, type Findings, type LineReader } from './findings'

const DELIMITERS = [',', ';', '\t', '|']
/** Two decimal numbers of a coordinate's precision: a record has one such line, so a second is never the rest of a quoted cell. */
const HAS_POSITION = /\d[.,]\d{2,16}[NS]?"?\s?[,;\t|]\s?"?-?\d{1,5}[.,]\d\d/i
/** Typed rows have a space after the separator, which would make the cell's quotes a part of its text. */
const PADDED_QUOTE = /([,;]) +(?="(?!"[^,;]))/g
/** A quote left open for longer than this was a slip. */
const MAX_CELL_LINES = 50

/** Where each known column is; -1 for one that the table lacks. */
export interface Table<Column extends string> {
    delimiter: string
    /** In lower case, without punctuation. */
    headings: string[]
    columns: Record<Column, number>
}

const parseRow = (
    text: string,
    delimiter: string,
): { cells: string[]; quoteOpen: boolean } => {
    const { data, errors }: Papa.ParseResult<string[]> = new Papa.Parser({
        delimiter,
        newline: '\r',
    }).parse(text.replace(PADDED_QUOTE, '$1'), 0, false)
    return {
        cells: (data[0] ?? []).map(cell => cell.trim()),
        quoteOpen: errors.some(error => error.code === 'MissingQuotes'),
    }
}

export const cellsOf = (text: string, delimiter: string): string[] =>
    parseRow(text, delimiter).cells

/** The table that this line heads, if it names a latitude and a longitude. `names` match headings in lower case, without punctuation. */
export const tableHeadedBy = <Column extends string>(
    text: string,
    names: Record<Column | 'lat' | 'lon', RegExp>,
): Table<Column | 'lat' | 'lon'> | null => {
    if (!/lat/i.test(text)) return null
    for (const delimiter of DELIMITERS) {
        const headings = cellsOf(text, delimiter).map(cell =>
            cell.toLowerCase().replace(/[^a-z]/g, ''),
        )
        const columns = Object.fromEntries(
            Object.entries<RegExp>(names).map(([column, name]) => [
                column,
                headings.findIndex(heading => name.test(heading)),
            ]),
        ) as Record<Column | 'lat' | 'lon', number>
        if (columns.lat >= 0 && columns.lon >= 0)
            return { delimiter, columns, headings }
    }
    return null
}

export const POSITION_HEADINGS = {
    lat: /^lat(itude)?$/,
    lon: /^(lon|lng|long|longitude)$/,
}

/** A height's cell, with the unit that its heading may give. */
export const heightCell = (
    { headings }: Table<never>,
    cells: string[],
    column: number,
): string | undefined =>
    /(ft|feet)$/.test(headings[column] ?? '')
        ? cells[column]?.replace(/\d$/, '$&ft')
        : cells[column]

/** Unquoted decimal commas split a row into more cells, of which the first ones still look like a position. */
export const requireWidth = (
    { headings }: Table<never>,
    cells: string[],
): void => {
    if (cells.slice(headings.length).some(cell => cell !== ''))
        throw new BadRecord(
            `the row has ${cells.length} cells, and the header ${headings.length}; a decimal comma needs quotes`,
        )
}

/** Hands on a table's rows. Lines are parsed one by one, so that a stray quote costs only its own row. */
export const rowReader = (
    delimiter: string,
    findings: Findings,
    onRow: (cells: string[], lineNumber: number) => void,
): Required<LineReader> => {
    let open: { lines: string[]; lineNumber: number } | null = null

    const emit = (cells: string[], lineNumber: number): void => {
        if (cells.some(cell => cell !== ''))
            findings.attempt(lineNumber, () => onRow(cells, lineNumber))
    }
    const end = (): void => {
        if (!open) return
        const { lines, lineNumber } = open
        open = null
        lines.forEach((text, index) =>
            emit(cellsOf(text, delimiter), lineNumber + index),
        )
    }

    return {
        line: (text, lineNumber) => {
            if (
                open &&
                (open.lines.length >= MAX_CELL_LINES ||
                    (HAS_POSITION.test(text) &&
                        open.lines.some(earlier => HAS_POSITION.test(earlier))))
            )
                end()
            if (!open && /^[*#]/.test(text) && !HAS_POSITION.test(text)) return
            const row = open ?? { lines: [], lineNumber }
            row.lines.push(text)
            const { cells, quoteOpen } = parseRow(
                row.lines.join(' '),
                delimiter,
            )
            open = quoteOpen ? row : null
            if (!quoteOpen) emit(cells, row.lineNumber)
        },
        end,
    }
}
