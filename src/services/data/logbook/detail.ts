import type { Book } from './book'
import type { Flight } from '@vario/types/book'
import type { FlightProfile } from '@vario/types/analysis'
import { JUDGING } from '@vario/models/flight-record'
import type { Score } from '@vario/types/score'
import { buildProfile } from '@vario/engine/analysis/profile'
import { runJob } from '@vario/services/core/jobs'
import { studyFlight } from './study'
import { type CleanTrack, cleanTrack } from '@vario/engine/logging/clean-track'
import {
    DAY_MS,
    blankTrack,
    daysLater,
    trackBetween,
} from '@vario/engine/logging/track'
import type { Fault, Track } from '@vario/types/flight'
import { flightOf, learnTowns } from './flights'
import { nullIfNoFlight, readIgc } from '@vario/formats/igc/read'

export interface LoadedFlight {
    flight: Flight
    /** Clean, from take-off to landing. Empty for a log with no fix. */
    track: Track
    profile: FlightProfile
    /** Provisional until it has been refined, which changes `bookRevision`. */
    score: Score | null
    /** What was left out or mended between take-off and landing. */
    faults: Fault[]
    /** The pilot has set its take-off and landing. */
    isTrimmed: boolean
}

const cleanTrackOf = async (bytes: Uint8Array): Promise<CleanTrack> => {
    const file = await runJob(readIgc(bytes)).catch(nullIfNoFlight)
    return file
        ? runJob(cleanTrack(file.track))
        : { ...blankTrack(0, 'unknown'), faults: [] }
}

/** All of an entry's file, on the ground too. */
export const loadWholeLog = async (
    book: Book,
    id: string,
): Promise<FlightProfile> => {
    const { shiftDays } = (await book.require(id)).record
    const track = await cleanTrackOf(await book.readIgc(id))
    return runJob(
        buildProfile(daysLater(track, shiftDays), await book.base.loadGeoid()),
    )
}

export const loadFlight = async (
    book: Book,
    id: string,
): Promise<LoadedFlight> => {
    const entry = await book.require(id)
    const [bytes, geoid] = await Promise.all([
        book.readIgc(id),
        book.base.loadGeoid(),
    ])
    const stored = await book.readScored(id)
    // The figures of a log that may still be growing, or was judged by older rules, are out of date.
    const isClosed =
        stored.state !== 'recording' &&
        stored.stage !== 'unread' &&
        stored.judgedBy >= JUDGING
    const record = isClosed
        ? stored
        : { ...stored, ...(await studyFlight(book, id)) }
    const { startedAt, endedAt } = record.summary

    const shiftMs = record.shiftDays * DAY_MS
    const fromT = Date.parse(startedAt) - shiftMs
    const toT = Date.parse(endedAt ?? '') - shiftMs
    const whole = await cleanTrackOf(bytes)
    const track = daysLater(
        endedAt ? trackBetween(whole, fromT, toT) : blankTrack(0, 'unknown'),
        record.shiftDays,
    )
    await learnTowns(book, [{ ...entry, record }])
    return {
        flight: flightOf(book, { ...entry, record }),
        track,
        profile: await runJob(buildProfile(track, geoid)),
        score: record.isIgcDamaged ? null : record.score,
        faults: whole.faults
            .filter(fault => fault.toT >= fromT && fault.fromT <= toT)
            .map(fault => ({
                ...fault,
                fromT: Math.max(fromT, fault.fromT) + shiftMs,
                toT: Math.min(toT, fault.toT) + shiftMs,
            })),
        isTrimmed: record.trim !== null,
    }
}
