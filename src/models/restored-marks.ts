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

/** What a backup's marks add to a flight that is in the book. Whatever the pilot has set here stays, and `differs` says if any did. */
export const marksToAdd = (
    id: string,
    here: Omit<FlightRecord, 'score'>,
    restored: RecordChange,
): { added: RecordChange; differs: boolean } => {
    // These tell of the file beside them, not of the flight.
    const {
        notes = '',
        judgedBy,
        isIgcDamaged,
        mayLackMarks,
        ...marks
    } = pilotsPart(restored)
    const blank = blankRecord(id)
    const others = (
        Object.keys(marks) as (keyof typeof here & keyof typeof marks)[]
    ).filter(
        name =>
            marks[name] !== blank[name] &&
            JSON.stringify(marks[name]) !== JSON.stringify(here[name]),
    )
    const added: RecordChange = Object.fromEntries(
        others
            .filter(name => here[name] === blank[name])
            .map(name => [name, marks[name]]),
    )
    // Only the pilot ends a log that is open here, and none that has ended opens again.
    if (
        (here.state === 'recording' && !here.mayLackMarks) ||
        added.state === 'recording'
    )
        delete added.state
    const joined = joinNotes(here.notes, notes)
    if (joined !== here.notes) added.notes = joined
    return { added, differs: others.some(name => !(name in added)) }
}
