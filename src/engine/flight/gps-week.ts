const DAY_MS = 86_400_000
/** GPS sends its week number in 10 bits, and some phones take it for the wrong span of 1024 weeks. */
const ROLLOVER_MS = 7168 * DAY_MS

/** Moves a fix's time on by whole spans if that brings it within a day of the system clock. Any other time is the receiver's to say. */
export const mendWeekRollover = (fixT: number, systemT: number): number => {
    const spans = Math.round((systemT - fixT) / ROLLOVER_MS)
    const mended = fixT + spans * ROLLOVER_MS
    return spans > 0 && Math.abs(systemT - mended) <= DAY_MS ? mended : fixT
}
