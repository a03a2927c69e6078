import type { Page } from '@playwright/test'
import {
    type Beep,
    findBeeps,
    peakOf,
    roughnessOf,
} from '../../__tests__/support/beeps'

/** Call it before the page loads. Whatever the app then sends to the speaker can be recorded with `listen`. */
export const tapAudio = (page: Page): Promise<unknown> =>
    page.addInitScript(() => {
        const connect = AudioNode.prototype.connect
        AudioNode.prototype.connect = function (target, ...rest) {
            if (target instanceof AudioDestinationNode) {
                if (window.speakerTap?.context !== target.context) {
                    window.speakerTap = target.context.createGain()
                    connect.call(window.speakerTap, target)
                }
                return connect.call(this, window.speakerTap)
            }
            return connect.call(this, target, ...rest)
        }
    })

export interface Heard {
    /** From 0 (silence) to 1. */
    peak: number
    /** The first and the last may be cut short by the recording. */
    beeps: Beep[]
    /** Above 0.2 or so, something clicked. */
    roughness: number
}

/** Records the page's real output for some seconds of its audio clock. The recorder runs on the audio thread, so a busy page loses nothing. */
export const listen = async (page: Page, seconds: number): Promise<Heard> => {
    await page.waitForFunction(
        () => window.speakerTap?.context.state === 'running',
    )
    const { rate, samples } = await page.evaluate(async wantedS => {
        const tap = window.speakerTap
        const { context } = tap
        const name = `recorder-${performance.now()}`
        const source = `registerProcessor('${name}', class extends AudioWorkletProcessor {
            samples = new Float32Array(128 * Math.ceil(${wantedS} * sampleRate / 128))
            filled = 0
            process([[block]]) {
                if (block) this.samples.set(block, this.filled)
                this.filled += 128
                if (this.filled < this.samples.length) return true
                this.port.postMessage(this.samples)
                return false
            }
        })`
        await context.audioWorklet.addModule(
            URL.createObjectURL(
                new Blob([source], { type: 'text/javascript' }),
            ),
        )
        const recorder = new AudioWorkletNode(context, name, {
            numberOfOutputs: 0,
        })
        tap.connect(recorder)
        const recorded = await new Promise<Float32Array>(resolve => {
            recorder.port.onmessage = event => resolve(event.data)
        })
        tap.disconnect(recorder)
        return { rate: context.sampleRate, samples: recorded }
    }, seconds)
    // The recorder may be connected a few blocks after it starts, in the middle of a beep.
    const heard = samples.subarray(
        Math.max(
            samples.findIndex(sample => sample !== 0),
            0,
        ),
    )
    return {
        roughness: roughnessOf(heard),
        peak: peakOf(samples),
        beeps: findBeeps(samples, rate),
    }
}
