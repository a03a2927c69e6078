import {
    type FlightRecord,
    type RecordChange,
    blankRecord,
    pilotsPart,
} from './flight-record'

/** Keeps both of two differing notes, each once, however often a backup is restored. */
const joinNotes = (here: string, restored: string): string => {
    if (here.includes(restored)) return here
    return restored.includes(here) ? restored : `${here}\n\n${restored}`
}

/** What a backup's marks add to a flight that is in the book. Whatever the pilot has set here stays. */
export const marksToAdd = (
    id: string,
    here: Omit<FlightRecord, 'score'>,
    restored: RecordChange,
): RecordChange => {
    // These tell of the file beside them, not of the flight.
    const {
        notes = '',
        judgedBy,
        isIgcDamaged,
        mayLackMarks,
        ...marks
    } = pilotsPart(restored)
    const blank = blankRecord(id)
    const added: RecordChange = Object.fromEntries(
        (Object.keys(marks) as (keyof typeof here & keyof typeof marks)[])
            .filter(
                name =>
                    here[name] === blank[name] && marks[name] !== blank[name],
            )
            .map(name => [name, marks[name]]),
    )
    // Only the pilot ends a log that is open here, and none that has ended opens again.
    if (
        (here.state === 'recording' && !here.mayLackMarks) ||
        added.state === 'recording'
    )
        delete added.state
    const joined = joinNotes(here.notes, notes)
    return joined === here.notes ? added : { ...added, notes: joined }
}
