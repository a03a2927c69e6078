import type { FileStore } from '@vario/types/files'
import { isFlightId } from '@vario/models/flight-id'

const FOLDER = 'flights'

export const igcPathOf = (id: string): string => `${FOLDER}/${id}.igc`
export const kmlPathOf = (id: string): string => `${FOLDER}/${id}.kml`
export const recordPathOf = (id: string): string => `${FOLDER}/${id}.jsonl`

export interface FlightFiles {
    id: string
    igcBytes: number
    recordBytes: number
}

/** Every flight that has an IGC file, and those of `expected` that still have their record. */
export const listFlightFiles = async (
    store: FileStore,
    expected: readonly string[] = [],
): Promise<FlightFiles[]> => {
    const sizes = new Map(
        (await store.list(FOLDER)).map(({ name, size }) => [name, size]),
    )
    const withLog = [...sizes.keys()]
        .filter(name => name.endsWith('.igc'))
        .map(name => name.slice(0, -'.igc'.length))
    const withoutLog = expected.filter(
        id => !sizes.has(`${id}.igc`) && sizes.has(`${id}.jsonl`),
    )
    return [...withLog, ...withoutLog].filter(isFlightId).map(id => ({
        id,
        igcBytes: sizes.get(`${id}.igc`) ?? 0,
        recordBytes: sizes.get(`${id}.jsonl`) ?? 0,
    }))
}

/** The IGC file goes first: without it and its row in the index the flight is gone, whatever else an interruption leaves. */
export const removeFlightFiles = async (
    store: FileStore,
    id: string,
): Promise<void> => {
    for (const pathOf of [igcPathOf, kmlPathOf, recordPathOf])
        await store.remove(pathOf(id))
}
