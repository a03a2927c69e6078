import { ClosingGuide } from '@vario/engine/scoring/closing-guide'
import type { RoutePoint } from '@vario/types/score'
import { computer } from '@vario/services/data/cockpit/computer'
import { playCue } from '@vario/services/data/sound/cues'
import { reportError } from '@vario/services/device/crash-reports'
import { JobAborted, runJob } from '@vario/services/core/jobs'
import { type LiveScore, LiveScorer } from '@vario/engine/scoring/live-scorer'
import { closingAdvice, distanceFlownKm, liveScore, prospect } from './readings'

const publish = (result: LiveScore | null): void => {
    liveScore.set(result?.score ?? null)
    distanceFlownKm.set(result?.score.openKm ?? null)
    prospect.set(result?.prospect ?? null)
    if (!result?.prospect) closingAdvice.set(null)
}

/** Scores one flight in the background, and guides its pilot to the closing. */
class ScoredFlight {
    private readonly scorer: LiveScorer
    private readonly guide = new ClosingGuide()
    private readonly aborter = new AbortController()
    private isBusy = false
    private isUpdateAsked = false
    private hasLanded = false

    constructor(flown: readonly RoutePoint[]) {
        this.scorer = new LiveScorer(flown)
        this.askForUpdate()
    }

    add(point: RoutePoint): void {
        if (this.hasLanded || this.aborter.signal.aborted) return
        this.scorer.add(point)
        const followed = this.guide.follow(point)
        closingAdvice.set(followed?.advice ?? null)
        if (followed?.justClosed) playCue('triangleClosed')
        if (followed?.justClosed || this.scorer.isDue) this.askForUpdate()
    }

    land(): void {
        this.hasLanded = true
        this.askForUpdate()
    }

    abandon(): void {
        this.aborter.abort()
        publish(null)
    }

    private askForUpdate(): void {
        this.isUpdateAsked = true
        if (!this.isBusy) void this.update()
    }

    private async update(): Promise<void> {
        const { signal } = this.aborter
        this.isBusy = true
        try {
            while (this.isUpdateAsked) {
                this.isUpdateAsked = false
                const result = await runJob(this.scorer.update(), signal)
                if (signal.aborted) return
                this.guide.aimAt(result.prospect)
                publish(this.hasLanded ? { ...result, prospect: null } : result)
            }
        } catch (error) {
            if (error instanceof JobAborted) return
            // Dashes are better than numbers that have stopped.
            this.abandon()
            reportError(error)
        } finally {
            this.isBusy = false
        }
    }
}

export const startScoring = async (): Promise<void> => {
    let flight: ScoredFlight | null = null
    computer.on('flightBegan', points => {
        flight?.abandon()
        flight = new ScoredFlight(points)
    })
    computer.on('flightPoint', point => flight?.add(point))
    computer.on('flightEnded', () => flight?.land())
    computer.on('second', ({ position }) => {
        if (!position) closingAdvice.set(null)
    })
    computer.on('reset', () => {
        flight?.abandon()
        flight = null
    })
}
