import type { Book } from '@vario/services/data/logbook/book'
import type { Flight } from '@vario/types/book'
import { flightFile } from '@vario/services/data/logbook/exports'
import { igcBaseName } from '@vario/formats/igc/write'
import { join } from 'node:path'
import { startTOf } from '@vario/models/flight-id'
import { existsSync, mkdirSync, writeFileSync } from 'node:fs'

/** Exports a flight as the book would. It takes the day's first free number, so that nothing in the folder is overwritten. */
export const writeFlight = async (
    book: Book,
    { id, takeoff }: Flight,
    folder: string,
): Promise<void> => {
    mkdirSync(folder, { recursive: true })
    let flightOfDay = 1
    const path = (format: string): string =>
        join(folder, `${igcBaseName(startTOf(id), flightOfDay)}.${format}`)
    while (existsSync(path('igc')) || existsSync(path('kml'))) flightOfDay++
    for (const format of takeoff
        ? (['igc', 'kml'] as const)
        : (['igc'] as const))
        writeFileSync(path(format), (await flightFile(book, id, format)).bytes)
}
