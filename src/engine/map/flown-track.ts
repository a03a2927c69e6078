import type { LatLon } from '@vario/types/geo'
import { simplifyTo } from '@vario/engine/geo/simplify'

/** The open end of the track is frozen once it is a minute long. */
const TAIL_POINTS = 60
/** These two bound what a map has to draw, however long the flight. */
const MAX_CHUNKS = 24
const CHUNK_POINTS = 120
/** The last minutes keep every fix, to show the circles of the present thermal. */
const FRESH_CHUNKS = 6

export interface TrackChunk {
    id: number
    /** How many fixes it stands for. */
    fixes: number
    points: readonly LatLon[]
}

/** The track of the flight so far, as frozen chunks that grow coarser with age, and an open end. */
export class FlownTrack {
    /** A new array only when a chunk has changed. */
    chunks: readonly TrackChunk[] = []
    tail: readonly LatLon[] = []
    private nextId = 0

    add({ lat, lon }: LatLon): void {
        const point = { lat, lon }
        this.tail = this.tail.concat(point)
        if (this.tail.length <= TAIL_POINTS) return
        const chunks = this.chunks.concat({
            id: this.nextId++,
            fixes: TAIL_POINTS,
            points: this.tail,
        })
        if (chunks.length > MAX_CHUNKS) this.mergeShortestPair(chunks)
        this.chunks = chunks
        this.tail = [point]
    }

    private mergeShortestPair(chunks: TrackChunk[]): void {
        const fixesOfPair = (i: number): number =>
            chunks[i].fixes + chunks[i + 1].fixes
        let at = 0
        for (let i = 1; i < chunks.length - FRESH_CHUNKS - 1; i++)
            if (fixesOfPair(i) < fixesOfPair(at)) at = i
        chunks.splice(at, 2, {
            id: this.nextId++,
            fixes: fixesOfPair(at),
            points: simplifyTo(
                chunks[at].points.concat(chunks[at + 1].points.slice(1)),
                CHUNK_POINTS,
            ),
        })
    }
}
