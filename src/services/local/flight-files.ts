import type { FileStore } from '@vario/types/files'
import { isFlightId } from '@vario/models/flight-id'

const FOLDER = 'flights'

export const igcPathOf = (id: string): string => `${FOLDER}/${id}.igc`
export const kmlPathOf = (id: string): string => `${FOLDER}/${id}.kml`
export const recordPathOf = (id: string): string => `${FOLDER}/${id}.jsonl`

/** Every flight that has an IGC file, with the size of the record beside it. */
export const listFlightFiles = async (
    store: FileStore,
): Promise<{ id: string; recordBytes: number }[]> => {
    const sizes = new Map(
        (await store.list(FOLDER)).map(({ name, size }) => [name, size]),
    )
    return [...sizes.keys()]
        .filter(name => name.endsWith('.igc'))
        .map(name => name.slice(0, -'.igc'.length))
        .filter(isFlightId)
        .map(id => ({ id, recordBytes: sizes.get(`${id}.jsonl`) ?? 0 }))
}

/** The IGC file goes first: without it the flight is gone, whatever else an interruption leaves. */
export const removeFlightFiles = async (
    store: FileStore,
    id: string,
): Promise<void> => {
    for (const pathOf of [igcPathOf, kmlPathOf, recordPathOf])
        await store.remove(pathOf(id))
}
