import type { Job } from '@vario/engine/job'
import { type Cluster, leastChord } from './cluster'
import { type FixSpace, arcOver } from './fix-space'

/** Two fixes that close a triangle. */
export interface Gap {
    start: number
    finish: number
    metres: number
}

/** Finds the shortest gap between the fixes up to one and those from another on. */
export class GapFinder {
    private readonly answers = new Map<number, Gap>()
    /** Pairs of clusters still to look at, with the least chord between them. */
    private readonly starts: Cluster[] = []
    private readonly finishes: Cluster[] = []
    private readonly chordsM: number[] = []
    private waiting = 0
    private until = 0
    private since = 0
    private best: Gap = { start: 0, finish: 0, metres: 0.5 }

    constructor(
        private readonly space: FixSpace,
        private readonly root: Cluster,
    ) {}

    /** The answer, if it takes no search. */
    known(until: number, since: number): Gap | undefined {
        if (until >= since) return { start: since, finish: since, metres: 0 }
        return this.answers.get(until * this.space.count + since)
    }

    *find(until: number, since: number): Job<Gap> {
        const known = this.known(until, since)
        if (known) return known
        const { space, root } = this
        this.until = until
        this.since = since
        this.best = {
            start: until,
            finish: since,
            metres: space.metres(until, since),
        }
        this.waiting = 0
        this.push(root, root, 0)
        while (this.waiting > 0) {
            const unsplit = this.search()
            if (unsplit) yield* unsplit.split(space)
            else if (this.waiting > 0) yield
        }
        this.answers.set(until * space.count + since, this.best)
        return this.best
    }

    private push(start: Cluster, finish: Cluster, chordM: number): void {
        if (chordM >= this.best.metres) return
        this.starts[this.waiting] = start
        this.finishes[this.waiting] = finish
        this.chordsM[this.waiting++] = chordM
    }

    /** Goes on, nearest pair first, until it is done, a pause is due or it needs a cluster split. */
    private search(): Cluster | null {
        const { until, since, best, space } = this
        while (this.waiting > 0) {
            if (space.pace.spend(5)) return null
            const top = --this.waiting
            if (
                arcOver(this.chordsM[top]) >= best.metres - 1e-6 ||
                best.metres === 0
            )
                continue
            const start = this.starts[top]
            const finish = this.finishes[top]
            const wider = start.sizeM >= finish.sizeM ? start : finish
            if (wider.sizeM < 1e-6) {
                best.start = start.first
                best.finish = finish.last
                best.metres = space.metres(start.first, finish.last)
                continue
            }
            const { low, high } = wider
            if (!low || !high) {
                this.waiting++
                return wider
            }
            if (wider === start) {
                const lowM =
                    low.first <= until ? leastChord(low, finish) : Infinity
                const highM =
                    high.first <= until ? leastChord(high, finish) : Infinity
                if (lowM < highM) this.push(high, finish, highM)
                this.push(low, finish, lowM)
                if (lowM >= highM) this.push(high, finish, highM)
            } else {
                const lowM =
                    low.last >= since ? leastChord(start, low) : Infinity
                const highM =
                    high.last >= since ? leastChord(start, high) : Infinity
                if (lowM < highM) this.push(start, high, highM)
                this.push(start, low, lowM)
                if (lowM >= highM) this.push(start, high, highM)
            }
        }
        return null
    }
}
