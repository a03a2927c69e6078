import { ThermalAssistant } from '@vario/engine/thermal/thermal-assistant'
import { computer } from '@vario/services/data/cockpit/computer'
import { rememberPhone } from './phone-memory'
import { climbReadings, thermalPicture } from './readings'

export const startVario = async (): Promise<void> => {
    const assistant = new ThermalAssistant()
    const publish = (): void => {
        climbReadings.set(assistant.readings)
        thermalPicture.set(assistant.picture)
    }
    computer.on('vario', (_clockS, climbMs) => assistant.climb(climbMs))
    computer.on('second', state => {
        assistant.update(state)
        publish()
    })
    computer.on('reset', () => {
        assistant.reset()
        publish()
    })
    rememberPhone()
}
