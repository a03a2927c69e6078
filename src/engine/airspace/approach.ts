export type AlertLevel = 'possible' | 'near' | 'inside'

/** In rising order. */
export const LEVELS: readonly AlertLevel[] = ['possible', 'near', 'inside']

/** More than one slow turn. */
export const RELEASE_S = 40
export const ACKNOWLEDGED_S = 300

/** How far out the pilot must be, or for how long, to have left the airspace. */
interface Exit {
    outM: number
    afterS: number
}

/** Beyond a thermalling circle on the edge, which would sound with each turn. */
const EXIT: Exit = { outM: 100, afterS: RELEASE_S }
/** Only beyond GNSS noise: an acknowledged airspace has no banner left to warn of the next entry. */
const ACKNOWLEDGED_EXIT: Exit = { outM: 20, afterS: 10 }

/** The highest that a value has been, until it has stayed lower for a while. */
class Peak {
    value = -1
    private lastS = -Infinity

    /** True when `value` is a new peak. */
    follow(value: number, clockS: number, holdS: number): boolean {
        const rises = value > this.value
        if (value >= this.value || clockS - this.lastS > holdS) {
            this.value = value
            this.lastS = clockS
        }
        return rises
    }
}

/** What is new about an alert. */
export interface News {
    /** The first alert of an approach. */
    began: boolean
    /** The first, or the first at a higher level. */
    rises: boolean
    /** Due a sound: an approach has begun, or the pilot has just entered or may have. */
    sounds: boolean
}

/** The pilot's dealings with one airspace: what has been told, and what acknowledged. */
export class Approach {
    lastNearS = -Infinity
    private level = new Peak()
    /** 0 beside it, 1 perhaps inside, 2 inside. */
    private readonly depth = new Peak()
    private quietUntilS = -Infinity
    private isTold = false
    /** Over rough land with no tile, a doubt can last for hours. Once acknowledged, it is no news for the rest of the approach. */
    private isDoubtKnown = false

    isQuiet(clockS: number): boolean {
        return clockS < this.quietUntilS
    }

    acknowledge(level: AlertLevel, clockS: number): void {
        this.isDoubtKnown ||= level === 'possible'
        this.quietUntilS = clockS + ACKNOWLEDGED_S
    }

    /** The pilot has flown off. An acknowledgement holds for a return, short of entering. */
    end(): void {
        this.lastNearS = -Infinity
        this.level = new Peak()
        this.depth.value = 0
        this.isTold = false
        this.isDoubtKnown = false
    }

    /** `outM` is how far outside the pilot is at least. Null while acknowledged. */
    follow(level: AlertLevel, outM: number, clockS: number): News | null {
        const exit = this.isQuiet(clockS) ? ACKNOWLEDGED_EXIT : EXIT
        const holdS = outM > exit.outM ? -1 : exit.afterS
        const depth = level === 'inside' ? 2 : outM === 0 ? 1 : 0
        const enters = this.depth.follow(depth, clockS, holdS)
        const rises = this.level.follow(
            LEVELS.indexOf(level),
            clockS,
            this.level.value === 2 ? holdS : RELEASE_S,
        )
        if (enters) {
            this.quietUntilS = -Infinity
            this.isDoubtKnown = false
        }
        if (this.isQuiet(clockS) || (this.isDoubtKnown && level === 'possible'))
            return null
        const began = !this.isTold
        this.isTold = true
        return { began, rises: began || rises, sounds: began || enters }
    }
}
