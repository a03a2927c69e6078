import { holdScreenAwake } from '@vario/services/device/screen-awake'
import { useOnScreen } from './use-on-screen'
import { useEffect, useId } from 'react'

/** Keeps the display on while this screen is seen. */
export const useScreenAwake = (wanted: boolean = true): void => {
    const seen = useOnScreen() && wanted
    const tag = useId()
    useEffect(() => (seen ? holdScreenAwake(tag) : undefined), [seen, tag])
}
