import { AppState } from 'react-native'
import { TEST_REPEAT_MS } from '@vario/services/data/sound/vario-tone'
import type { ToneRule } from '@vario/types/sound'
import { runtime } from '@vario/services/data/instance'
import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'

/** Plays a climb rate in place of the real one. It stops when the screen is left or the app is put away. */
export const useToneTest = (
    rule: ToneRule,
    climbMs: number,
): [playing: boolean, setPlaying: (playing: boolean) => void] => {
    const [playing, setPlaying] = useState(false)

    useEffect(() => {
        if (!playing) return
        runtime.tone.test(rule, climbMs)
        const timer = setInterval(
            () => runtime.tone.test(rule, climbMs),
            TEST_REPEAT_MS,
        )
        return () => clearInterval(timer)
    }, [playing, rule, climbMs])

    useEffect(() => (playing ? runtime.tone.endTest : undefined), [playing])

    useFocusEffect(
        useCallback(() => {
            const subscription = AppState.addEventListener('change', () =>
                setPlaying(false),
            )
            return () => {
                subscription.remove()
                setPlaying(false)
            }
        }, []),
    )

    return [playing, setPlaying]
}
