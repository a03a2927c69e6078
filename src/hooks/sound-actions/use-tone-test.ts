import { AppState } from 'react-native'
import type { ToneRule } from '@vario/types/sound'
import { useFocusEffect } from '@react-navigation/native'
import {
    TEST_REPEAT_MS,
    endToneTest,
    testTone,
} from '@vario/services/data/sound/vario-tone'
import { useCallback, useEffect, useState } from 'react'

/** Plays a climb rate in place of the real one. It stops when the screen is left or the app is put away. */
export const useToneTest = (
    rule: ToneRule,
    climbMs: number,
): [playing: boolean, setPlaying: (playing: boolean) => void] => {
    const [playing, setPlaying] = useState(false)

    useEffect(() => {
        if (!playing) return
        testTone(rule, climbMs)
        const timer = setInterval(() => testTone(rule, climbMs), TEST_REPEAT_MS)
        return () => clearInterval(timer)
    }, [playing, rule, climbMs])

    useEffect(() => (playing ? endToneTest : undefined), [playing])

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
