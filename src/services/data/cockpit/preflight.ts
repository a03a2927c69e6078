import type { FlightState } from '@vario/types/flight'
import type { PreflightItem } from '@vario/types/notices'
import { percent } from '@vario/utils/battery-text'
import type { PhoneStatus, SensorInventory } from '@vario/types/devices'

type Finding = Omit<PreflightItem, 'id'>

/** Below this the tone is lost in the wind. */
const LOW_VOLUME = 0.3

const LOCATION_FINDINGS: Partial<
    Record<NonNullable<PhoneStatus['location']>, Finding>
> = {
    denied: {
        label: 'No location permission',
        detail: 'The vario works, but logging needs precise location, also with the screen off. Allow it in the system settings.',
        systemSettings: true,
    },
    approximate: {
        label: 'Location not precise',
        detail: 'The vario works, but logging needs precise location. Turn on precise location for this app in the system settings.',
        systemSettings: true,
    },
    switchedOff: {
        label: 'Location is off',
        detail: "The vario works, but logging needs location. Turn it on in the phone's quick settings.",
    },
}

/** What is not ready about the phone itself, by pre-flight id. */
export const phoneFindings = (
    status: PhoneStatus,
): Record<string, Finding | null> => ({
    location: (status.location && LOCATION_FINDINGS[status.location]) ?? null,
    motion: status.motionDenied
        ? {
              label: 'No motion permission',
              detail: 'The barometer needs Motion & Fitness. Allow it in the system settings.',
              systemSettings: true,
          }
        : null,
    phoneVolume:
        status.volume !== null && status.volume < LOW_VOLUME
            ? {
                  label: `Volume ${percent(status.volume)}`,
                  detail: "Turn the phone's media volume up, or you will not hear the vario and its alerts.",
              }
            : null,
    batterySaver: status.batterySaver
        ? {
              label: 'Battery saver on',
              detail: 'It can stop GNSS and the sensors when the screen goes off. Turn it off for the flight.',
          }
        : null,
})

/** What is not ready about the sensors, by pre-flight id. */
export const sensorFindings = (
    state: FlightState,
    has: SensorInventory | null,
): Record<string, Finding | null> => ({
    fix: state.position
        ? null
        : {
              label: 'No fix',
              detail: 'Logging, speed, wind and the map need a GNSS fix. Wait under open sky.',
          },
    barometer:
        state.baroAltM !== null || state.varioSource === 'external'
            ? null
            : {
                  label: 'No barometer',
                  detail: has?.barometer
                      ? 'The barometer has not answered yet.'
                      : 'Without one, climb comes from GNSS and is seconds late. Connect an external vario under Settings, Sensor source.',
              },
})
