import { prepareResume } from './recovery'
import { changeEntry, removeEntry, requireEntry } from './entries'
import { closeFlight, publishLogging, recorder } from './logging'

export { bookRevision } from './entries'
export { listFlights } from './flights'

/** Ends the logging of a flight with `end`, and shows that at once, while its last lines are still being written. */
const endLogging = async (end: () => Promise<void>): Promise<void> => {
    // A failure of that is reported at start-up, and leaves nothing to resume.
    await Promise.allSettled([prepareResume()])
    const ending = end()
    publishLogging()
    await ending
}

const close = async (
    id: string,
    state: 'finished' | 'corrupt',
): Promise<void> => {
    await endLogging(() => recorder.release(id))
    const { record } = await requireEntry(id)
    if (record.state === 'recording') await closeFlight(id, state)
    else if (record.state !== state) await changeEntry(id, { state })
}

export const finishFlight = (id: string): Promise<void> => close(id, 'finished')

export const markCorrupt = (id: string): Promise<void> => close(id, 'corrupt')

export const saveNotes = async (id: string, notes: string): Promise<void> => {
    const { record } = await requireEntry(id)
    if (notes !== record.notes) await changeEntry(id, { notes })
}

export const makeRideAFlight = (id: string): Promise<void> =>
    changeEntry(id, { isConfirmedFlight: true })

export const deleteFlight = async (id: string): Promise<void> => {
    await endLogging(() => recorder.discard(id))
    await removeEntry(id)
}
