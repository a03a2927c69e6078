import type { Cluster } from './cluster'
import type { Job } from '@vario/engine/job'
import { leastChord } from './capsule'
import { type FixSpace, arcOver } from './fix-space'

/** So many answers, about 10 MB, are remembered at most. */
const ANSWER_LIMIT = 100_000
/** More fixes than a file within the size limit can hold. */
const KEY_BASE = 2 ** 24
/** Lengths that differ by less than this differ by rounding. */
const ROUNDING_M = 1e-6

/** Two fixes that close a triangle. */
export class Gap {
    /** Where a search starts: it closes no triangle, and takes nothing off one. */
    static readonly NONE = new Gap(2 ** 29, -1, -0, -0)

    constructor(
        readonly start: number,
        readonly finish: number,
        readonly metres: number,
        /** No other pair that was asked about is closer than this. */
        readonly leastM: number,
    ) {}

    closes(firstTurnpoint: number, thirdTurnpoint: number): boolean {
        return this.start <= firstTurnpoint && this.finish >= thirdTurnpoint
    }
}

/**
 * Finds the shortest gap between the fixes up to one and those from another
 * on, by walking the tree of clusters in pairs, the nearest first. It takes one
 * question at a time: `ask`, then `advance` and `unblock` in turn, as in `find`.
 */
export class GapFinder {
    answer = Gap.NONE

    private readonly answers = new Map<number, Gap>()
    /** The pairs still to look at, with the least chord between them. */
    private readonly starts: Cluster[]
    private readonly finishes: Cluster[]
    private readonly chordsM = [NaN]
    private waiting = 0
    private unsplit: Cluster | null = null

    private until = 0
    private since = 0
    private toleranceM = NaN
    private limitM = NaN
    private start = 0
    private finish = 0
    private shortestM = NaN
    /** The least chord of the pairs that were passed over. */
    private passedM = NaN

    constructor(
        private readonly space: FixSpace,
        private readonly root: Cluster,
    ) {
        this.starts = [root]
        this.finishes = [root]
    }

    *find(until: number, since: number): Job<Gap> {
        this.ask(until, since, 0, ROUNDING_M, Infinity)
        while (!this.advance()) yield* this.unblock()
        return this.answer
    }

    /** The gap is at least `leastM`. It need be known only to `toleranceM`, or to be over `limitM`. */
    ask(
        until: number,
        since: number,
        leastM: number,
        toleranceM: number,
        limitM: number,
    ): void {
        const { space } = this
        this.waiting = 0
        if (until >= since) {
            this.answer = new Gap(since, since, 0, 0)
            return
        }
        const old = this.answers.get(until * KEY_BASE + since)
        this.start = old ? old.start : until
        this.finish = old ? old.finish : since
        this.shortestM = space.chord(this.start, this.finish)
        const metres = arcOver(this.shortestM)
        const knownM = old && old.leastM > leastM ? old.leastM : leastM
        this.answer = new Gap(this.start, this.finish, metres, knownM)
        if (metres - knownM <= toleranceM || knownM > limitM) return

        this.until = until
        this.since = since
        // Finer than asked, so that the answer also serves the branches that inherit it.
        this.toleranceM = toleranceM / 2
        this.limitM = limitM
        this.passedM = Infinity
        this.push(this.root, this.root, 0)
    }

    /** Searches on, and says whether `answer` is ready. */
    advance(): boolean {
        if (this.waiting === 0) return true
        const { until, since, space, starts, finishes, chordsM } = this
        while (this.waiting > 0) {
            const top = this.waiting - 1
            const start = starts[top]
            const finish = finishes[top]
            const wider = start.sizeM >= finish.sizeM ? start : finish
            const { low, high } = wider
            if (this.passesOver(chordsM[top])) {
                this.waiting = top
                continue
            }
            const isSpot = wider.sizeM < ROUNDING_M
            if (!isSpot && !low) this.unsplit = wider
            if (this.unsplit || space.pace.spend(6)) return false
            this.waiting = top
            this.tryPair(start, finish)
            if (isSpot || !low || !high) continue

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
        this.conclude()
        return true
    }

    /** Splits the cluster that `advance` stopped at, or takes the pause that it stopped for. */
    *unblock(): Job<void> {
        if (this.unsplit) yield* this.unsplit.split(this.space)
        else yield
        this.unsplit = null
    }

    private passesOver(chordM: number): boolean {
        if (chordM < this.shortestM - this.toleranceM && chordM <= this.limitM)
            return false
        if (chordM < this.passedM) this.passedM = chordM
        return true
    }

    private push(start: Cluster, finish: Cluster, chordM: number): void {
        if (chordM >= this.shortestM) return
        this.starts[this.waiting] = start
        this.finishes[this.waiting] = finish
        this.chordsM[this.waiting++] = chordM > 0 ? chordM : 0
    }

    /** The fixes that are nearest in time are often the nearest in space. */
    private tryPair(starts: Cluster, finishes: Cluster): void {
        const start = starts.last <= this.until ? starts.last : starts.first
        const finish =
            finishes.first >= this.since ? finishes.first : finishes.last
        const chordM = this.space.chord(start, finish)
        if (chordM >= this.shortestM) return
        this.start = start
        this.finish = finish
        this.shortestM = chordM
    }

    private conclude(): void {
        const leastM = arcOver(Math.min(this.passedM, this.shortestM))
        this.answer = new Gap(
            this.start,
            this.finish,
            arcOver(this.shortestM),
            Math.max(this.answer.leastM, leastM),
        )
        if (this.answers.size >= ANSWER_LIMIT) this.answers.clear()
        this.answers.set(this.until * KEY_BASE + this.since, this.answer)
    }
}
