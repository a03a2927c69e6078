import { AudioContext } from 'react-native-audio-api'
import { HORIZON_S } from '@vario/engine/tone/beep-planner'
import { ToneGraph } from './tone-graph'
import { reportError } from '@vario/services/core/faults'
import type { Note, ToneEngine, Voice } from '@vario/types/sound'
import {
    claimAudioSession,
    onChanceOfSound,
    prepareAudioSession,
} from './audio-session'

/** Longer than any audio buffer, Bluetooth's included, so a clock that stood still for this long has stopped. */
const WATCH_MS = 500
/** When this many resumes have not moved the clock, the context is dead and a new one is made. */
const RESUMES_BEFORE_REBUILD = 4

/** The vario's sound on react-native-audio-api, for the phone and the browser. It uses no JS timer. */
class AudioToneEngine implements ToneEngine {
    private graph: ToneGraph
    /** Where this context's clock began, on the engine's. */
    private originS = 0
    private watchedMs = performance.now()
    private watchedS = 0
    private running = true
    private asleep = false
    private claiming = false
    private resumes = 0

    readonly voice: Voice = {
        cancelFrom: atS => this.graph.cancelFrom(atS - this.originS),
        level: (level, atS) => this.graph.level(level, atS - this.originS),
        pitch: (freqHz, atS, glide) =>
            this.graph.pitch(freqHz, atS - this.originS, glide),
    }

    constructor() {
        prepareAudioSession()
        this.graph = new ToneGraph(new AudioContext())
        onChanceOfSound(() => {
            if (this.graph.context.state !== 'running') this.revive()
        })
    }

    get nowS(): number {
        return this.originS + this.graph.context.currentTime
    }

    playNotes(notes: readonly Note[], level: number): number {
        return this.originS + this.graph.playNotes(notes, level)
    }

    /** It trusts the audio clock alone: after a call the context can claim to run while nothing is played. */
    watch(): boolean {
        const nowMs = performance.now()
        if (nowMs - this.watchedMs < WATCH_MS) return this.running
        const { nowS } = this
        this.running = nowS > this.watchedS
        this.watchedMs = nowMs
        this.watchedS = nowS
        if (this.running) this.resumes = 0
        else this.revive()
        return this.running
    }

    sleep(): void {
        this.asleep = true
        this.graph.context.suspend().catch(reportError)
    }

    wake(): void {
        if (!this.asleep) return
        this.asleep = false
        this.watchedMs = performance.now()
        this.revive()
    }

    private revive(): void {
        if (this.claiming || this.asleep) return
        this.claiming = true
        claimAudioSession()
            .then(granted => {
                this.claiming = false
                if (!granted || this.asleep) return
                if (++this.resumes > RESUMES_BEFORE_REBUILD) this.rebuild()
                // A resume that fails leaves the clock standing, and the next watch tries again.
                return this.graph.context.resume().catch(() => undefined)
            })
            .catch(reportError)
    }

    private rebuild(): void {
        // Past the end of every plan, so that the planner starts afresh.
        const originS = this.nowS + 2 * HORIZON_S
        const dead = this.graph.context
        this.resumes = 0
        this.graph = new ToneGraph(new AudioContext())
        this.originS = this.watchedS = originS
        dead.close().catch(reportError)
    }
}

export const openToneEngine = (): ToneEngine => new AudioToneEngine()
