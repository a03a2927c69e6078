import type { LatLon } from '@vario/types/geo'
import Papa from 'papaparse'
import { icaoSchema } from './messages'
import { z } from 'zod'

export interface MetarReport {
    /** When it was observed, in epoch milliseconds. */
    t: number
    rawText: string
}

/** What one row of a file says about a station. */
export interface StationRow {
    icao: string
    name: string | null
    position: LatLon | null
    report: MetarReport | null
}

/** Stations of unknown position are listed at a latitude of -99. */
const positionSchema = z.object({
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
})
const reportSchema = z.object({ t: z.number(), rawText: z.string() })
/** A time without a zone could be hours older than it looks. */
const timeSchema = z.iso.datetime({ offset: true }).transform(Date.parse)

const rowsOf = (fields: Record<string, unknown>): StationRow[] => {
    const { data: icao } = icaoSchema.safeParse(fields.icao)
    if (!icao) return []
    const name = typeof fields.name === 'string' ? fields.name : null
    const position = positionSchema.safeParse(fields).data ?? null
    const report = reportSchema.safeParse(fields).data ?? null
    return [{ icao, name, position, report }]
}

const readJson = (text: string): StationRow[] =>
    (JSON.parse(text) as (Record<string, unknown> | null)[]).flatMap(entry =>
        rowsOf({
            icao: entry?.icaoId,
            name: entry?.name ?? entry?.site,
            lat: entry?.lat,
            lon: entry?.lon,
            t: typeof entry?.obsTime === 'number' && entry.obsTime * 1000,
            rawText: entry?.rawOb,
        }),
    )

const CSV_COLUMNS = [
    'raw_text',
    'station_id',
    'observation_time',
    'latitude',
    'longitude',
]

const readCsv = (text: string): StationRow[] => {
    // Some years' files have a preamble above the header.
    const start = text.search(/^.*raw_text/im)
    if (start < 0) throw new Error('it is neither a JSON list nor METAR CSV')
    // Files joined by hand may mix line ends.
    const table = text.slice(start).replace(/\r\n?/g, '\n')
    const [header, ...lines] = Papa.parse<string[]>(table, {
        skipEmptyLines: 'greedy',
        transform: cell => cell.trim(),
    }).data
    const columns = CSV_COLUMNS.map(name => {
        const index = header.findIndex(cell => cell.toLowerCase() === name)
        if (index < 0) throw new Error(`it has no column ${name}`)
        return index
    })
    const degrees = (cell?: string) =>
        Number(cell?.replace(',', '.').replace('−', '-') || NaN)
    const rows = lines.flatMap(cells => {
        const [rawText, icao, time, lat, lon] = columns.map(at => cells[at])
        const t = timeSchema.safeParse(time).data
        return rowsOf({
            icao,
            lat: degrees(lat),
            lon: degrees(lon),
            t,
            rawText,
        })
    })
    if (lines.length > 0 && !rows.some(row => row.report))
        throw new Error('no observation_time reads like 2026-03-20T15:20:00Z')
    return rows
}

/** Reads the Aviation Weather Center's reports (JSON or CSV), or its list of stations. */
export const readStationFile = (text: string): StationRow[] =>
    /^\s*\[/.test(text) ? readJson(text) : readCsv(text)
