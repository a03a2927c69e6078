import { OfflineAudioContext } from 'node-web-audio-api'

export const RATE = 24_000

/**
 * node-web-audio-api 1.0 evaluates a `setTargetAtTime` before its start, where the exponential explodes. A
 * `setValueAtTime` at that start, with the value that the Web Audio formula gives, makes it wait and changes nothing else.
 */
const mendTargets = (param: AudioParam): void => {
    let events: { atS: number; from: number; to: number; tauS: number }[] = []
    const [setValue, setTarget, cancel] = [
        param.setValueAtTime,
        param.setTargetAtTime,
        param.cancelScheduledValues,
    ].map(method => method.bind(param))
    param.setValueAtTime = (value, atS) => {
        events.push({ atS, from: value, to: value, tauS: 1 })
        return setValue(value, atS)
    }
    param.setTargetAtTime = (to, atS, tauS) => {
        const last = events.at(-1)!
        const from =
            last.to +
            (last.from - last.to) * Math.exp((last.atS - atS) / last.tauS)
        events.push({ atS, from, to, tauS })
        setValue(from, atS)
        return setTarget(to, atS, tauS)
    }
    param.cancelScheduledValues = fromS => {
        events = events.filter(event => event.atS < fromS)
        return cancel(fromS)
    }
}

/**
 * Stands in for react-native-audio-api's AudioContext, whose own mock renders no signal. The test moves its clock;
 * `render` then plays everything that was scheduled through a real Web Audio implementation.
 */
export class RenderedContext {
    static made: RenderedContext[] = []
    static seconds = 4

    currentTime = 0
    state = 'running'
    resume = jest.fn(async () => {})
    suspend = jest.fn(async () => {})
    close = jest.fn(async () => {})

    private readonly offline = new OfflineAudioContext(
        1,
        RenderedContext.seconds * RATE,
        RATE,
    )
    destination = this.offline.destination
    createGain = () => {
        const node = this.offline.createGain()
        mendTargets(node.gain)
        return node
    }
    createOscillator = () => {
        const node = this.offline.createOscillator()
        mendTargets(node.frequency)
        return node
    }
    createPeriodicWave = (real: Float32Array, imag: Float32Array) =>
        this.offline.createPeriodicWave([...real], [...imag])

    constructor() {
        RenderedContext.made.push(this)
    }

    async render(): Promise<Float32Array> {
        return Float32Array.from(
            (await this.offline.startRendering()).getChannelData(0),
        )
    }
}
