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

/** A search through more pairs than this is dear. So many of the latest are kept. */
const DEAR_PAIRS = 40
const DEAR_LIMIT = 16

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

    get isExact(): boolean {
        return this.metres - this.leastM <= 2 * ROUNDING_M
    }

    closes(firstTurnpoint: number, thirdTurnpoint: number): boolean {
        return this.start <= firstTurnpoint && this.finish >= thirdTurnpoint
    }
}

/** A question, with its answer. */
interface Finding {
    until: number
    since: number
    gap: Gap
}

/**
 * Finds the shortest gap between the fixes up to one and those from another
 * on, by walking the tree of clusters in pairs, the nearest first. It takes one
 * question at a time: `ask`, then `advance` and `unblock` in turn, as in `find`.
 */
export class GapFinder {
    answer = Gap.NONE

    private readonly answers = new Map<number, Gap>()
    /** Where a flight comes back to where it soared, the same gap answers many questions, and is dear to prove. */
    private readonly dear: Finding[] = []
    private pairs = 0
    /** For each new fix, the shortest chord from take-off to it or a later one. */
    private readonly nearM: Float64Array
    /** The pairs still to look at, with the least chord between them. */
    private readonly starts: Cluster[]
    private readonly finishes: Cluster[]
    private readonly chordsM = [NaN]
    private waiting = 0
    private unsplit: Cluster | null = null

    private until = 0
    private since = 0
    private limitM = NaN
    private start = 0
    private finish = 0
    private shortestM = NaN
    /** The least chord of the pairs that were passed over. */
    private passedM = NaN

    constructor(
        private readonly space: FixSpace,
        private readonly root: Cluster,
        private readonly firstNew: number,
    ) {
        const { outM, count } = space
        const nearM = (this.nearM = outM.slice(firstNew, count))
        for (let at = nearM.length - 2; at >= 0; at--)
            if (nearM[at + 1] < nearM[at]) nearM[at] = nearM[at + 1]
        this.starts = [root]
        this.finishes = [root]
    }

    /** No gap is shorter than the way made good from take-off between its ends. On a one-way flight that is nearly all of it. `since` is a new fix. */
    atLeast(until: number, since: number): number {
        return (
            this.nearM[since - this.firstNew] -
            this.space.reachM[until] -
            ROUNDING_M
        )
    }

    *find(until: number, since: number): Job<Gap> {
        this.ask(until, since, 0, Infinity)
        while (!this.advance()) yield* this.unblock()
        return this.answer
    }

    /** The gap is at least `leastM`. Over `limitM`, it need not be known exactly. */
    ask(until: number, since: number, leastM: number, limitM: number): void {
        const { dear, space } = this
        this.waiting = 0
        if (until >= since) {
            this.answer = new Gap(since, since, 0, 0)
            return
        }
        let best = this.answers.get(until * KEY_BASE + since)
        let knownM = Math.max(leastM, best?.leastM ?? 0)
        for (let at = dear.length - 1; at >= 0; at--) {
            const { until: last, since: first, gap } = dear[at]
            if (last >= until && first <= since && gap.leastM > knownM)
                knownM = gap.leastM
            if (gap.start > until || gap.finish < since) continue
            if (!best || gap.metres < best.metres) best = gap
        }
        const directM = space.metres(until, since)
        this.answer =
            best && best.metres < directM
                ? new Gap(best.start, best.finish, best.metres, knownM)
                : new Gap(until, since, directM, knownM)
        if (this.answer.isExact || knownM > limitM) return

        this.start = this.answer.start
        this.finish = this.answer.finish
        this.shortestM = space.chord(this.start, this.finish)
        this.until = until
        this.since = since
        this.limitM = limitM
        this.passedM = Infinity
        this.pairs = 0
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
            this.pairs++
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
        if (chordM < this.shortestM - ROUNDING_M && chordM <= this.limitM)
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
        const { answers, dear, until, since } = this
        const leastM = arcOver(Math.min(this.passedM, this.shortestM))
        const gap = (this.answer = new Gap(
            this.start,
            this.finish,
            arcOver(this.shortestM),
            Math.max(this.answer.leastM, leastM),
        ))
        if (answers.size >= ANSWER_LIMIT) answers.clear()
        answers.set(until * KEY_BASE + since, gap)
        if (this.pairs > DEAR_PAIRS) dear.push({ until, since, gap })
        if (dear.length > DEAR_LIMIT) dear.shift()
    }
}
