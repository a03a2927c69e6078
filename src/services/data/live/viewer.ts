import type { ReadOutcome } from '@vario/types/live'
import { ServerError } from '@vario/services/network/server-error'
import { type FixMessage, fixMessageSchema } from '@vario/formats/live/messages'
import { getLatestFix, openViewerSocket } from '@vario/services/network/live'

/** The shortest interval that a pilot can choose. */
export const POLL_MS = 10_000
/** A pilot who is not flying is asked for once a minute. */
const POLLS_AN_UNKNOWN_READ = 6

export interface ViewerListener {
    onFix(message: FixMessage): void
    onOutcome(shareCode: string, outcome: ReadOutcome): void
}

const outcomeOf = (status: number | null): ReadOutcome => {
    if (status === 404) return 'unknown'
    return status !== null && status < 500 ? 'refused' : 'unreachable'
}

/** Follows share codes over the socket, and polls each one for as long as it is not in that code's room. */
export class Viewer {
    private readonly socket
    private readonly poller = setInterval(() => this.poll(), POLL_MS)
    private readonly outcomes = new Map<string, ReadOutcome | null>()
    private readonly joined = new Set<string>()
    private readonly reading = new Set<string>()
    private polls = 0

    constructor(
        private readonly serverUrl: string,
        private readonly listener: ViewerListener,
    ) {
        this.socket = openViewerSocket(serverUrl)
        this.socket.on('fix', message => this.found(message))
        this.socket.on('connect', () => {
            for (const code of this.outcomes.keys()) this.join(code)
        })
        this.socket.on('disconnect', reason => {
            this.joined.clear()
            this.poll()
            // The one case in which Socket.IO does not reconnect by itself.
            if (reason === 'io server disconnect') this.socket.connect()
        })
    }

    follow(codes: readonly string[]): void {
        for (const code of this.outcomes.keys()) {
            if (codes.includes(code)) continue
            this.outcomes.delete(code)
            this.joined.delete(code)
            if (this.socket.connected) this.socket.emit('leave', code)
        }
        for (const code of codes) {
            if (this.outcomes.has(code)) continue
            this.outcomes.set(code, null)
            if (this.socket.connected) this.join(code)
            else void this.read(code)
        }
    }

    close(): void {
        clearInterval(this.poller)
        this.outcomes.clear()
        this.socket.disconnect()
    }

    private poll(): void {
        const withUnknown = ++this.polls % POLLS_AN_UNKNOWN_READ === 0
        for (const [code, outcome] of this.outcomes) {
            if (this.joined.has(code)) continue
            if (this.socket.connected) this.join(code)
            else if (outcome !== 'unknown' || withUnknown) void this.read(code)
        }
    }

    private join(code: string): void {
        this.socket.emit('join', code, ({ status, body }) => {
            if (!this.outcomes.has(code)) return
            if (status === 200 || status === 404) this.joined.add(code)
            if (status === 200) this.found(body)
            else this.noteOutcome(code, outcomeOf(status))
        })
    }

    private async read(code: string): Promise<void> {
        if (this.reading.has(code)) return
        this.reading.add(code)
        try {
            this.found(await getLatestFix(this.serverUrl, code))
        } catch (error) {
            const status = error instanceof ServerError ? error.status : null
            // The socket may have answered in the meantime.
            if (!this.joined.has(code))
                this.noteOutcome(code, outcomeOf(status))
        } finally {
            this.reading.delete(code)
        }
    }

    private found(sent: unknown): void {
        const { data: message } = fixMessageSchema.safeParse(sent)
        if (!message || !this.outcomes.has(message.shareCode)) return
        this.listener.onFix(message)
        this.noteOutcome(message.shareCode, 'found')
    }

    private noteOutcome(code: string, outcome: ReadOutcome): void {
        if (!this.outcomes.has(code) || this.outcomes.get(code) === outcome)
            return
        this.outcomes.set(code, outcome)
        this.listener.onOutcome(code, outcome)
    }
}
