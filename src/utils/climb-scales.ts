/** Where the vario's scale ends, and its numbered step, in each unit of climb. Each ends near 5 m/s. */
export const CLIMB_SCALES: Record<
    string,
    { end: number; step: number; labelDivisor: number }
> = {
    'm/s': { end: 5, step: 1, labelDivisor: 1 },
    kt: { end: 10, step: 2, labelDivisor: 1 },
    'ft/min': { end: 1000, step: 200, labelDivisor: 100 },
}
