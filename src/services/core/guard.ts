import type { Notices } from './notices'
import { messageOf } from '@vario/utils/errors'
import { reportError } from './faults'

/** Something that can fail without the rest. */
export interface Part {
    /** As the pilot would call it, to begin a sentence: "The log". */
    readonly name: string
    /** The tone, the log and the alerts: their failure is a danger. */
    readonly isVital?: boolean
}

/** What happens when a part of the flight fails: the fault is logged, the pilot is told, and the rest goes on. */
export class Guard {
    private readonly failed = new Set<Part>()

    constructor(private readonly notices: Notices) {}

    /** Once for each part, since it may fail fifty times a second. */
    fail(part: Part, error: unknown): void {
        if (this.failed.has(part)) return
        this.failed.add(part)
        reportError(error, part.name)
        this.notices.raise({
            id: `fault ${part.name}`,
            level: part.isVital ? 'danger' : 'warning',
            text: `${part.name} failed, so do not rely on it: ${messageOf(error)}`,
        })
    }

    async attempt(part: Part, work: () => unknown): Promise<void> {
        try {
            await work()
        } catch (error) {
            this.fail(part, error)
        }
    }

    /** A new flight is told anew of what still fails. */
    rearm(): void {
        this.failed.clear()
    }
}
