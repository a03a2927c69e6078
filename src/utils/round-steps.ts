/** The largest of 1, 2, 5, 10, 20… (or 0.5, 0.2…) that is not above `limit`. */
export const roundStepBelow = (limit: number): number => {
    const power = Math.pow(10, Math.floor(Math.log10(limit)))
    const lead = limit / power
    return power * (lead >= 5 ? 5 : lead >= 2 ? 2 : 1)
}

/** The multiples of `step` from `from` to `to`. */
export const multiplesWithin = (
    from: number,
    to: number,
    step: number,
): number[] => {
    const first = Math.ceil(from / step)
    return Array.from(
        { length: Math.max(0, Math.floor(to / step) - first + 1) },
        (_, i) => (first + i) * step,
    )
}
