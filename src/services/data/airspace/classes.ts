import { defineSetting } from '@vario/services/local/settings'
import { z } from 'zod'

/** Classes that are neither drawn nor alerted. A class that is new to the app starts switched on. */
export const hiddenClasses = defineSetting(
    'hiddenAirspaceClasses',
    z.array(z.string()),
    [],
)

export const switchClass = (
    airspaceClass: string,
    on: boolean,
): Promise<void> => {
    const others = hiddenClasses.get().filter(each => each !== airspaceClass)
    return hiddenClasses.set(on ? others : [...others, airspaceClass])
}
