// PLACEHOLDER
import type { Fix } from '@vario/types/samples'

/** Drops spikes and 0/0, mends clock jumps, and derives speed and track where the receiver gave none. */
export class FixGate {
    accept(_clockS: number, fix: Fix): Fix | null {
        return fix
    }
    reset(): void {}
}
