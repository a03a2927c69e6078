import { holdScreenAwake } from '@vario/services/device/screen-awake'
import { useOnScreen } from './use-on-screen'
import { useSparing } from './reads/backup'
import { useEffect, useId } from 'react'

/** Keeps the display on while this screen is seen, unless the battery is nearly flat. */
export const useScreenAwake = (wanted: boolean = true): void => {
    const [isSparing] = useSparing()
    const seen = useOnScreen() && wanted && !isSparing
    const tag = useId()
    useEffect(() => (seen ? holdScreenAwake(tag) : undefined), [seen, tag])
}
