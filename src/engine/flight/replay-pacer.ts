import type { SampleFeed, SampleSink } from '@vario/types/samples'

/** The feed advances in steps of this much, between which the time budget is checked. */
const STEP_S = 0.25
/** A device that cannot keep up falls behind by no more than this much real time, and then runs slower. */
const MAX_DEBT_S = 0.5

/** Plays a feed at a multiple of real time. */
export class ReplayPacer {
    private playedS = 0
    private dueS = 0
    private lastRealS: number | null = null

    constructor(
        private readonly feed: SampleFeed,
        public speed: number,
    ) {}

    get progress(): number {
        return this.playedS < this.feed.durationS
            ? this.playedS / this.feed.durationS
            : 1
    }

    /** Gives `sink` what has fallen due by `realS`, for as long as `hasTime` allows. */
    play(realS: number, sink: SampleSink, hasTime: () => boolean): void {
        const elapsedS = Math.max(0, realS - (this.lastRealS ?? realS))
        this.lastRealS = realS
        this.dueS = Math.min(
            this.dueS + elapsedS * this.speed,
            this.playedS + MAX_DEBT_S * this.speed,
            this.feed.durationS,
        )
        while (this.playedS < this.dueS) {
            this.playedS = Math.min(this.dueS, this.playedS + STEP_S)
            this.feed.advance(this.playedS, sink)
            if (!hasTime()) return
        }
    }
}
