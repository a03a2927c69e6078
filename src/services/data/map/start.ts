import { FlownTrack } from '@vario/engine/map/flown-track'
import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import { computer } from '@vario/services/data/cockpit/computer'
import { reportError } from '@vario/services/device/crash-reports'
import { runJob } from '@vario/services/core/jobs'
import { flownTrack, lastPosition } from './readings'

let track = new FlownTrack()
/** The points still to be added while a resumed flight's past is being worked through. */
let backlog: LatLon[] | null = null

const publish = (): void =>
    flownTrack.set({ chunks: track.chunks, tail: track.tail })

function* catchUp(points: LatLon[]): Job<void> {
    for (let i = 0; i < points.length; i++) {
        if (backlog !== points) return
        track.add(points[i])
        yield
    }
    if (backlog !== points) return
    backlog = null
    publish()
}

const clear = (): void => {
    track = new FlownTrack()
    backlog = null
    publish()
}

export const startMap = async (): Promise<void> => {
    computer.on('second', ({ position }) => {
        if (position) lastPosition.set(position)
    })
    computer.on('flightBegan', points => {
        clear()
        backlog = points.slice()
        runJob(catchUp(backlog)).catch(reportError)
    })
    computer.on('flightPoint', point => {
        if (backlog) return void backlog.push(point)
        track.add(point)
        publish()
    })
    computer.on('reset', () => {
        clear()
        lastPosition.set(null)
    })
}
