import { Stations } from './stations'
import type { Surroundings } from '../stores/store'
import { decodeText } from '@vario/formats/text'
import { gunzipSync } from 'node:zlib'
import { join } from 'node:path'
import { messageOf } from '@vario/utils/errors'
import { type StationRow, readStationFile } from '@vario/formats/metar/read'
import { readFileSync, readdirSync, statSync } from 'node:fs'

const STATION_FILE = /^[^.].*\.(csv|json)(\.gz)?$/i

/** Each file's name, and a stamp that changes with its content. */
const listFiles = (dir: string): [name: string, stamp: string][] => {
    const stat = (path: string) => statSync(path, { throwIfNoEntry: false })
    if (!stat(dir)) return []
    return readdirSync(dir)
        .filter(name => STATION_FILE.test(name))
        .sort()
        .map(name => {
            const file = stat(join(dir, name))
            return [name, `${file?.ino}/${file?.ctimeMs}/${file?.size}`]
        })
}

/** Gives the stations of the operator's folder as it is now, reading only the files that have changed. */
export const watchMetarFolder = (
    dir: string,
    log: Surroundings['log'],
): (() => Stations) => {
    let files = new Map<string, { stamp: string; rows: StationRow[] }>()
    let stations = new Stations([])

    const read = (name: string): StationRow[] => {
        try {
            const bytes = readFileSync(join(dir, name))
            const plain = /\.gz$/i.test(name) ? gunzipSync(bytes) : bytes
            const { rows, warning } = readStationFile(decodeText(plain))
            if (warning) log(`METAR file ${name}: ${warning}`)
            return rows
        } catch (error) {
            log(`Cannot read METAR file ${name}: ${messageOf(error)}`)
            // It may be half written. Its earlier reports go stale by themselves.
            return files.get(name)?.rows ?? []
        }
    }

    return () => {
        const listed = listFiles(dir)
        const unchanged =
            listed.length === files.size &&
            listed.every(([name, stamp]) => files.get(name)?.stamp === stamp)
        if (unchanged) return stations
        files = new Map(
            listed.map(([name, stamp]) => {
                const old = files.get(name)
                return [
                    name,
                    old?.stamp === stamp ? old : { stamp, rows: read(name) },
                ]
            }),
        )
        stations = new Stations([...files.values()].flatMap(file => file.rows))
        return stations
    }
}
