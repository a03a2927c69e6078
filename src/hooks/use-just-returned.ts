import { NavigationContext } from '@react-navigation/native'
import { useContext, useEffect, useState } from 'react'

/** Longer than a double tap, and shorter than it takes to read a screen. */
const DOUBLE_TAP_MS = 500

/** True while another screen covers this one, and for a moment after: the second half of a double tap there lands here. */
export const useJustReturned = (): boolean => {
    const navigation = useContext(NavigationContext)
    const [isJust, setJust] = useState(false)
    useEffect(() => {
        let timer: ReturnType<typeof setTimeout> | undefined
        const stopBlur = navigation?.addListener('blur', () => {
            clearTimeout(timer)
            setJust(true)
        })
        const stopFocus = navigation?.addListener('focus', () => {
            timer = setTimeout(() => setJust(false), DOUBLE_TAP_MS)
        })
        return () => {
            stopBlur?.()
            stopFocus?.()
            clearTimeout(timer)
        }
    }, [navigation])
    return isJust
}
