import type { Flight } from '@vario/types/book'
import { compareText } from './text'
import { countsAsFlown } from './totals'
import { namesConflict } from './pilot-names'

const shareTime = (a: Flight, b: Flight): boolean =>
    a.startedAt < (b.endedAt ?? '') && b.startedAt < (a.endedAt ?? '')

/** Two names on one track are two pilots, as on a tandem, until both are known for the pilot's own. */
const mayJoin = (a: Flight, b: Flight): boolean =>
    !a.isApart &&
    !b.isApart &&
    // The pilot may have changed a date since they were matched.
    shareTime(a, b) &&
    (!namesConflict(a.pilot, b.pilot) ||
        (!a.isOthers &&
            !b.isOthers &&
            [a, b].some(({ edits }) => edits.isOthers === false)))

const isSound = ({ state, isRide, damage }: Flight): number =>
    Number(state === 'finished' && !isRide && damage !== 'log')

/** The pilot's choice, or else the log that has most of the flight. */
const bestFirst = (a: Flight, b: Flight): number =>
    b.preference - a.preference ||
    isSound(b) - isSound(a) ||
    b.durationS - a.durationS ||
    compareText(a.id, b.id)

/** What the pilot has said of any file holds for the flight, also if another file came later and counts. */
const flightOfFiles = (files: Flight[]): Flight => {
    const [counted, ...otherFiles] = files
    const first = <Value>(pick: (file: Flight) => Value | null): Value | null =>
        files.map(pick).find(value => value !== null) ?? null
    const edits = {
        site: first(file => file.edits.site),
        glider: first(file => file.edits.glider),
        isOthers: first(file => file.edits.isOthers),
    }
    return {
        ...counted,
        otherFiles,
        edits,
        notes: [...new Set(files.map(file => file.notes))]
            .filter(Boolean)
            .join('\n\n'),
        siteName: edits.site ?? first(file => file.siteName),
        glider: edits.glider ?? first(file => file.glider || null) ?? '',
        pilot: first(file => file.pilot || null) ?? '',
        isOthers: edits.isOthers ?? files.some(file => file.isOthers),
    }
}

/** Makes one flight of the logs that are twins, directly or through others. The order stays, and so does a log with no twin. */
export const mergeTwins = (logs: readonly Flight[]): Flight[] => {
    const byId = new Map(logs.map(log => [log.id, log]))
    const groups = new Map<Flight, Flight[]>()
    for (const log of logs)
        for (const id of [...log.twins, ...log.joinedWith]) {
            const twin = byId.get(id)
            if (!twin || !mayJoin(log, twin)) continue
            const [ours, theirs] = [log, twin].map(
                each => groups.get(each) ?? [each],
            )
            if (ours === theirs) continue
            const joined = [...ours, ...theirs]
            for (const each of joined) groups.set(each, joined)
        }
    return logs.flatMap(log => {
        const files = groups.get(log)?.sort(bestFirst)
        return !files ? log : files[0] === log ? flightOfFiles(files) : []
    })
}

/** The flights that count for one pilot's same time in the air as this one, so that they are likely its logs. */
export const flightsAtSameTime = (
    flights: readonly Flight[],
    flight: Flight,
): Flight[] =>
    countsAsFlown(flight)
        ? flights.filter(
              other =>
                  other.id !== flight.id &&
                  countsAsFlown(other) &&
                  shareTime(flight, other) &&
                  !namesConflict(flight.pilot, other.pilot),
          )
        : []

/** The flight that a file belongs to. */
export const flightWithFile = (
    flights: readonly Flight[],
    fileId: string,
): Flight | undefined =>
    flights.find(
        ({ id, otherFiles }) =>
            id === fileId || otherFiles.some(file => file.id === fileId),
    )

/** The file that counts comes first. */
export const fileIdsOf = ({ id, otherFiles }: Flight): string[] => [
    id,
    ...otherFiles.map(file => file.id),
]
