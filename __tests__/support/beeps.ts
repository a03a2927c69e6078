export interface Beep {
    startS: number
    endS: number
    freqHz: number
    peak: number
}

const AUDIBLE = 0.01
/** Longer than half a period of the lowest tone, and shorter than any pause. */
const PAUSE_S = 0.006

export const peakOf = (samples: Float32Array): number =>
    samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)

/** By upward zero crossings. */
export const pitchOf = (samples: Float32Array, rate: number): number => {
    const crossings: number[] = []
    for (let index = 1; index < samples.length; index++) {
        const [before, after] = [samples[index - 1], samples[index]]
        if (before < 0 && after >= 0)
            crossings.push(index - after / (after - before))
    }
    return (
        (rate * (crossings.length - 1)) /
        (crossings[crossings.length - 1] - crossings[0])
    )
}

/** The stretches of sound in a signal, each from where it passes a third of its peak to where it falls below. */
export const findBeeps = (samples: Float32Array, rate: number): Beep[] => {
    const spans: [number, number][] = []
    samples.forEach((sample, index) => {
        if (Math.abs(sample) < AUDIBLE) return
        const last = spans.at(-1)
        if (last && index - last[1] < PAUSE_S * rate) last[1] = index
        else spans.push([index, index])
    })
    return spans.map(([from, to]) => {
        const span = samples.subarray(from, to + 1)
        const peak = peakOf(span)
        const loud = (sample: number): boolean => Math.abs(sample) > peak / 3
        const [start, end] = [span.findIndex(loud), span.findLastIndex(loud)]
        return {
            startS: (from + start) / rate,
            endS: (from + end) / rate,
            freqHz: pitchOf(span.subarray(start, end), rate),
            peak,
        }
    })
}

/** The peak of the fourth difference, which all but removes a tone and magnifies a click (a step) threefold. */
export const roughnessOf = (signal: Float32Array): number => {
    let samples = signal
    for (let order = 0; order < 4; order++) {
        const before = samples
        samples = before
            .subarray(1)
            .map((sample, index) => sample - before[index])
    }
    return peakOf(samples)
}
