import { EventEmitter } from 'node:events'
import type { FixMessage } from '@vario/formats/live/messages'
import { ServerError } from '@vario/services/network/server-error'
import type { LiveBatch, LiveFix } from '@vario/types/live'

/** A backend in memory, in place of services/network/live. It can delay, fail or refuse. */
export class FakeBackend {
    /** Every batch that was sent, also those that failed. */
    readonly attempts: LiveBatch[] = []
    readonly reads: string[] = []
    readonly tracks = new Map<string, LiveFix[]>()
    /** A status to answer with, or no answer at all. */
    failure: number | 'offline' | null = null
    clockAheadMs = 0
    /** As a server of 0.1.0 does for one bad fix. */
    refusesWholeBatches = false
    private delay: Promise<void> | undefined

    /** Holds all answers back until the returned function is called. */
    hold(): () => void {
        let release = () => {}
        this.delay = new Promise(resolve => (release = resolve))
        return release
    }

    async postBatch(batch: LiveBatch): Promise<string[]> {
        this.attempts.push(batch)
        await this.answer()
        const isGood = (fix: LiveFix) =>
            fix.t <= Date.now() + this.clockAheadMs + 300_000
        const complaints = batch.fixes.flatMap((fix, index) =>
            isGood(fix) ? [] : `fixes[${index}].t: lies in the future`,
        )
        if (
            complaints.length > 0 &&
            (this.refusesWholeBatches || !batch.fixes.some(isGood))
        )
            throw new ServerError(complaints[0], 400)
        this.tracks.set(batch.shareCode, [
            ...this.track(batch.shareCode),
            ...batch.fixes.filter(isGood),
        ])
        return complaints
    }

    async getLatestFix(shareCode: string): Promise<FixMessage> {
        this.reads.push(shareCode)
        await this.answer()
        const [latest] = this.track(shareCode).toSorted((a, b) => b.t - a.t)
        if (!latest) throw new ServerError('Unknown', 404)
        return fixMessage(shareCode, latest)
    }

    /** In order of arrival. */
    track(shareCode: string | null): LiveFix[] {
        return this.tracks.get(shareCode ?? '') ?? []
    }

    private async answer(): Promise<void> {
        await this.delay
        if (this.failure === 'offline') throw new ServerError('Offline')
        if (this.failure) throw new ServerError('Refused', this.failure)
    }
}

export const fixMessage = (
    shareCode: string,
    fix: LiveFix,
    ageS = 0,
): FixMessage => ({
    shareCode,
    ...fix,
    t: new Date(fix.t).toISOString(),
    ageS,
})

/** In place of the viewer's socket: the test connects it, drops it and emits `fix` payloads. */
export class FakeSocket extends EventEmitter {
    connected = false
    readonly rooms = new Set<string>()
    joinStatus = 404

    constructor() {
        super()
        this.on('join', (code, answer) => {
            if (this.joinStatus === 404) this.rooms.add(code)
            answer({ status: this.joinStatus })
        })
        this.on('leave', code => this.rooms.delete(code))
    }

    connect(): void {
        this.connected = true
        this.emit('connect')
    }

    disconnect(): void {
        this.connected = false
        this.rooms.clear()
        this.emit('disconnect', 'transport close')
    }
}
