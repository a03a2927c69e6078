import { useOnScreen } from '@vario/hooks/use-on-screen'
import { useState } from 'react'
import type { CameraMode, LineUp } from '@vario/formats/globe/messages'

/** From real time, to an 11-hour flight in about two minutes. */
const SPEEDS = [1, 10, 30, 100, 300]
const FIRST_SPEED = 30

export interface Playback {
    /** In epoch milliseconds. */
    t: number
    /** Counts the pilot's jumps in time. */
    serial: number
    isPlaying: boolean
    speed: number
    camera: CameraMode
    framing: number
    /** For several flights. */
    lineUp?: LineUp
}

export interface PlaybackActions {
    toggle(): void
    seek(t: number): void
    nextSpeed(): void
    /** Choosing the same camera again returns it to its usual place. */
    chooseCamera(camera: CameraMode): void
    /** Whoever runs the clock reports it. */
    follow(t: number, serial: number): void
}

export const usePlayback = (
    startT: number,
    endT: number,
): [Playback, PlaybackActions] => {
    const [playback, setPlayback] = useState<Playback>({
        t: startT,
        serial: 0,
        isPlaying: false,
        speed: FIRST_SPEED,
        camera: 'overview',
        framing: 0,
    })
    const change = (changes: (now: Playback) => Partial<Playback>): void =>
        setPlayback(now => ({ ...now, ...changes(now) }))
    if (!useOnScreen() && playback.isPlaying)
        change(() => ({ isPlaying: false }))

    return [
        playback,
        {
            // The page is sent the time that is shown, so that both stop at the same moment.
            toggle: () =>
                change(({ t, serial, isPlaying }) => ({
                    isPlaying: !isPlaying,
                    t: t < endT ? t : startT,
                    serial: serial + 1,
                })),
            seek: t =>
                change(({ serial, isPlaying }) => ({
                    t,
                    serial: serial + 1,
                    isPlaying: isPlaying && t < endT,
                })),
            nextSpeed: () =>
                change(({ speed }) => ({
                    speed: SPEEDS.find(each => each > speed) ?? SPEEDS[0],
                })),
            chooseCamera: camera =>
                change(({ framing }) => ({ camera, framing: framing + 1 })),
            // A report from before the last jump would pull the scrubber back.
            follow: (t, serial) =>
                change(now =>
                    serial === now.serial
                        ? {
                              t: Math.min(t, endT),
                              isPlaying: now.isPlaying && t < endT,
                          }
                        : {},
                ),
        },
    ]
}
