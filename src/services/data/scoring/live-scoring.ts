import type { Base } from '@vario/services/data/base'
import { ClosingGuide } from '@vario/engine/scoring/closing-guide'
import type { Cues } from '@vario/services/data/sound/cues'
import { RULE_SETS } from '@vario/engine/scoring/rules'
import type { Unit } from '@vario/services/data/unit'
import { observable } from '@vario/services/core/observable'
import { runJob } from '@vario/services/core/jobs'
import type { ClosingAdvice, Prospect, Score } from '@vario/types/score'
import type { FlightState, TrackPoint } from '@vario/types/flight'
import { type LiveScore, LiveScorer } from '@vario/engine/scoring/live-scorer'

interface ScoredFlight {
    /** Since take-off, for scoring anew under other rules. */
    points: TrackPoint[]
    scorer: LiveScorer
    guide: ClosingGuide
    aborter: AbortController
    isBusy?: boolean
    isUpdateAsked?: boolean
    hasLanded?: boolean
}

/** Scores the flight in the background, and guides its pilot to the closing. */
export class LiveScoring implements Unit {
    readonly name = 'Scoring'
    readonly readings = {
        /** Of the flight in progress, or of the one that has just ended. */
        score: observable<Score | null>(null),
        /** The triangle in the making. Null on the ground. */
        prospect: observable<Prospect | null>(null),
        /** Null on the ground, and while the position is unknown. */
        advice: observable<ClosingAdvice | null>(null),
    }
    private flight: ScoredFlight | null = null

    constructor(
        private readonly base: Base,
        private readonly cues: Cues,
    ) {}

    start(): void {
        this.base.settings.scoringRules.watch(() => {
            const { flight } = this
            if (!flight) return
            this.flightBegan(flight.points)
            if (flight.hasLanded) this.flightEnded()
        })
    }

    update({ position }: FlightState): void {
        if (!position) this.readings.advice.set(null)
    }

    flightBegan(points: readonly TrackPoint[]): void {
        const rules = RULE_SETS[this.base.settings.scoringRules.get()]
        this.reset()
        this.flight = {
            points: points.slice(),
            scorer: new LiveScorer(points, rules),
            guide: new ClosingGuide(),
            aborter: new AbortController(),
        }
        void this.rescore(this.flight)
    }

    flightRevised(points: readonly TrackPoint[]): void {
        this.flightBegan(points)
    }

    flightPoint(point: TrackPoint): void {
        const { flight } = this
        if (!flight || flight.hasLanded) return
        flight.points.push(point)
        flight.scorer.add(point)
        const followed = flight.guide.follow(point)
        this.readings.advice.set(followed?.advice ?? null)
        if (followed?.justClosed) this.cues.play('triangleClosed')
        if (followed?.justClosed || flight.scorer.isDue)
            void this.rescore(flight)
    }

    flightEnded(): void {
        if (!this.flight) return
        this.flight.hasLanded = true
        void this.rescore(this.flight)
    }

    reset(): void {
        this.flight?.aborter.abort()
        this.flight = null
        this.publish(null)
    }

    private async rescore(flight: ScoredFlight): Promise<void> {
        const { signal } = flight.aborter
        flight.isUpdateAsked = true
        if (flight.isBusy) return
        flight.isBusy = true
        try {
            while (flight.isUpdateAsked) {
                flight.isUpdateAsked = false
                const result = await runJob(flight.scorer.update(), signal)
                if (signal.aborted) return
                flight.guide.aimAt(result.prospect)
                this.publish(
                    flight.hasLanded ? { ...result, prospect: null } : result,
                )
            }
        } catch (error) {
            if (signal.aborted) return
            // Dashes are better than numbers that have stopped.
            this.reset()
            this.base.guard.fail(this, error)
        } finally {
            flight.isBusy = false
        }
    }

    private publish(result: LiveScore | null): void {
        const { score, prospect, advice } = this.readings
        score.set(result?.score ?? null)
        prospect.set(result?.prospect ?? null)
        if (!result?.prospect) advice.set(null)
    }
}
