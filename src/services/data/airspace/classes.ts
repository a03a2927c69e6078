import type { Settings } from '@vario/services/local/settings'

export const switchClass = (
    { hiddenAirspaceClasses: hidden }: Settings,
    airspaceClass: string,
    on: boolean,
): Promise<void> => {
    const others = hidden.get().filter(each => each !== airspaceClass)
    return hidden.set(on ? others : [...others, airspaceClass])
}
