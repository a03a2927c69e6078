import { FlightComputer } from '@vario/engine/flight/computer'
import { finishJob } from '@vario/engine/job'
import { readFileSync } from 'node:fs'
import { readIgc } from '@vario/formats/igc/read'
import { sharedData } from '../../tools/shared-data'
import { trackFeed } from '@vario/engine/replay/track-feed'
import { wrap180 } from '@vario/engine/geo/sphere'

/** Under this, the direction of a wind means little. */
const LEAST_WIND_KMH = 6

/** Replays a file, and gives the degrees between each wind that its instrument logged and ours from a full circle in that minute. */
export const windDifferences = (name: string): number[] => {
    const bytes = readFileSync(sharedData('igc', name))
    const recorded = new Map<string, number>()
    for (const [, time, dirDeg] of bytes
        .toString('latin1')
        .matchAll(/^K(\d{6})(\d{3})/gm))
        recorded.set(time, Number(dirDeg))

    const differences: number[] = []
    const computer = new FlightComputer()
    computer.on('second', ({ t, wind }) => {
        if (t === null || wind?.quality !== 'fullCircle') return
        if (t - wind.t > 60_000 || wind.speedKmh < LEAST_WIND_KMH) return
        const time = new Date(t).toISOString().slice(11, 19).replace(/:/g, '')
        const dirDeg = recorded.get(time)
        if (dirDeg !== undefined)
            differences.push(Math.abs(wrap180(wind.dirDeg - dirDeg)))
    })
    const { track } = finishJob(readIgc(bytes))
    trackFeed(track, () => 0).advance(Infinity, computer)
    return differences.sort((a, b) => a - b)
}
