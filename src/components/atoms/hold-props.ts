import type { PressableProps } from 'react-native'

/** Longer than a pocket or a sleeve presses on one spot. */
const HOLD_MS = 2000

/** Makes a button answer only to a long hold, or to a screen reader. */
export const holdProps = (
    onHold: () => void,
): Omit<PressableProps, 'style'> => ({
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onHold,
    delayLongPress: HOLD_MS,
    onLongPress: onHold,
})
