import { AppState } from 'react-native'
import type { PhoneStatus } from '@vario/types/devices'
import { computer } from './computer'
import { defineSetting } from '@vario/services/local/settings'
import { phone } from '@vario/services/device/phone'
import { playCue } from '@vario/services/data/sound/cues'
import { reportError } from '@vario/services/device/crash-reports'
import { z } from 'zod'
import {
    LOW_BATTERY,
    percent,
    phoneFindings,
    sensorFindings,
} from './preflight'
import { clearBanner, raiseBanner, setPreflightItem } from './notices'
import { flightState, locationAllowed, replayStatus } from './status'
import { isUnseen, nextOpening } from './visibility'
import { restartSensors, sensorInventory } from './source'

const POLL_EVERY_S = 5
/** The pilot is warned once at each of these levels. */
const BATTERY_WARNINGS = [LOW_BATTERY, 0.1, 0.05]

let warningsGiven = 0
let lastPermissions: string | null = null

const publish = (findings: ReturnType<typeof phoneFindings>): void =>
    Object.entries(findings).forEach(([id, finding]) =>
        setPreflightItem(id, finding),
    )

const warnOfBattery = ({ batteryLevel, charging }: PhoneStatus): void => {
    if (batteryLevel === null) return
    const due = BATTERY_WARNINGS.filter(level => batteryLevel <= level).length
    // A weak power bank charges on and off, so only a risen level arms a warning again.
    if (charging) clearBanner('battery')
    else if (due > warningsGiven) {
        raiseBanner({
            id: 'battery',
            level: 'warning',
            text: `Battery low: ${percent(batteryLevel)}`,
        })
        playCue('batteryLow')
    }
    warningsGiven = charging ? Math.min(warningsGiven, due) : due
}

/** Reads the phone's state, and restarts the sensors if the pilot has changed what they may use. */
export const checkPhone = async (): Promise<void> => {
    const status = await phone.status()
    publish(phoneFindings(status))
    warnOfBattery(status)
    locationAllowed.set(
        status.location !== 'denied' && status.location !== 'approximate',
    )

    // Neither system lets location start in the background.
    const permissions = `${status.location} ${status.motionDenied}`
    if (isUnseen()) lastPermissions ??= 'started unseen'
    else {
        const changed = (lastPermissions ?? permissions) !== permissions
        lastPermissions = permissions
        if (changed) await restartSensors()
    }
}

/** Keeps the pre-flight line and the battery warning up to date. */
export const watchReadiness = (): void => {
    let polledS = -Infinity
    const poll = (): void => void checkPhone().catch(reportError)

    flightState.watch(state =>
        publish(sensorFindings(state, sensorInventory.get())),
    )
    computer.on('second', ({ clockS }) => {
        if (
            Math.abs(clockS - polledS) <
            POLL_EVERY_S * (replayStatus.get()?.speed ?? 1)
        )
            return
        polledS = clockS
        poll()
    })
    AppState.addEventListener('change', poll)
}

const permissionsAskedSetting = defineSetting(
    'permissionsAsked',
    z.boolean(),
    false,
)

/**
 * Asks at the first start, and later only when a permission that flying needs is missing
 * (such as after "only this time"). The system itself stops asking once it is refused for good.
 */
export const askPermissionsOnce = async (): Promise<void> => {
    if (isUnseen()) await nextOpening()
    if (permissionsAskedSetting.get() && locationAllowed.get()) return
    await phone.askPermissions()
    await permissionsAskedSetting.set(true)
    await restartSensors()
    await checkPhone()
}
