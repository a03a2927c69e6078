export interface BatteryOutlook {
    /** From 0 to 1. */
    level: number
    /** On a charger that keeps the level from falling. */
    isCharging: boolean
    /** Null until the level has fallen for long enough to tell. */
    minutesLeft: number | null
    /** How many of `BATTERY_STAGES` have been reached. */
    stage: number
}

/**
 * Each is reached by the level or by the time left, whichever comes first. At 20 % an hour, the two agree. The time
 * counts only from `timedBelow` down, since a cold battery sags for some minutes and then holds.
 */
const BATTERY_STAGES = [
    // Early enough to plug a power bank in on a glide, or to choose a nearer landing.
    { level: 0, minutes: 120, timedBelow: 1 },
    { level: 0.2, minutes: 60, timedBelow: 0.5 },
    { level: 0.1, minutes: 30, timedBelow: 0.25 },
    { level: 0.05, minutes: 10, timedBelow: 0.15 },
] as const

export const isLow = ({ stage, isCharging }: BatteryOutlook): boolean =>
    stage >= 2 && !isCharging
export const isNearlyFlat = ({ stage, isCharging }: BatteryOutlook): boolean =>
    stage >= 3 && !isCharging

/** Long enough for two of an iPhone's steps of 5 %, and short enough to follow the cold at cloud base. */
const MEMORY_S = 40 * 60
/** A gauge that recalibrates drops a step or two at once, which says nothing of the rate. */
const LEAST_SPAN_S = 5 * 60
/** After a longer silence the vario was off, and the phone did something else. */
const LONGEST_GAP_S = 5 * 60
/** With no charger, a level may go back up by one step, which is 5 % on an iPhone. */
const MOST_WAVER = 0.075

interface Sample {
    timeS: number
    level: number
}

/** Tells the time left from the moments at which the level steps down, since between them the level tells nothing. */
export class BatteryGauge {
    private steps: Sample[] = []
    private last: (Sample & { isPlugged: boolean }) | null = null
    private stage = 0

    update(
        timeS: number,
        reported: number,
        isPlugged: boolean,
    ): BatteryOutlook {
        // Phones give a 32-bit float, in which 10 % is a little more than 0.1.
        const level = Math.round(reported * 100) / 100
        const { last } = this
        const rise = last ? level - last.level : 0
        const isBreak =
            !last || timeS < last.timeS || timeS > last.timeS + LONGEST_GAP_S
        const hasCharged = rise > (isPlugged ? 0 : MOST_WAVER)
        if (isBreak || hasCharged || isPlugged !== last.isPlugged)
            this.steps = []
        else if (rise < 0) this.steps.push({ timeS, level })
        else this.steps = this.steps.filter(step => step.level >= level)
        while (this.steps.length > 2 && this.steps[1].timeS < timeS - MEMORY_S)
            this.steps.shift()
        this.last = { timeS, level, isPlugged }

        const minutesLeft = this.minutesLeft(timeS)
        const isCharging = isPlugged && minutesLeft === null
        const due =
            1 +
            BATTERY_STAGES.map(
                stage =>
                    level <= stage.level ||
                    (level <= stage.timedBelow &&
                        (minutesLeft ?? Infinity) <= stage.minutes),
            ).lastIndexOf(true)
        // An estimate wavers, and a weak power bank charges on and off, so only a charged level or a new start takes a stage back.
        if (isBreak || hasCharged) this.stage = Math.min(this.stage, due)
        if (!isCharging) this.stage = Math.max(this.stage, due)
        return { level, isCharging, minutesLeft, stage: this.stage }
    }

    private minutesLeft(timeS: number): number | null {
        const { steps } = this
        const [first, latest] = [steps[0], steps[steps.length - 1]]
        if (!first || latest.timeS - first.timeS < LEAST_SPAN_S) return null
        const fall = first.level - latest.level
        const step = fall / (steps.length - 1)
        // A step that is overdue shows that the fall has slowed.
        const perS = Math.min(
            fall / (latest.timeS - first.timeS),
            (fall + step) / (timeS - first.timeS),
        )
        const level =
            latest.level - Math.min(step, perS * (timeS - latest.timeS))
        return Math.max(0, level / perS / 60)
    }
}
