import { NavigationContext } from '@react-navigation/native'
import React, { useContext, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

/** Longer than a double tap, and shorter than it takes to read a screen. */
const DOUBLE_TAP_MS = 500

/** Covers its parent for a moment after its screen returns: the second half of a double tap on the screen that closed lands here. */
const DoubleTapShield: React.FC = () => {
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
    return isJust ? <View style={StyleSheet.absoluteFill} /> : null
}

export default DoubleTapShield
