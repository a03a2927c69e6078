import type { FlightState } from '@vario/types/flight'
import { GLIDE_FIELDS } from '@vario/components/organisms/terrain/glide-fields'
import type React from 'react'
import type { Readout } from '@vario/components/atoms/Instrument'
import { flightLevel } from '@vario/engine/altimeter/altimeter'
import { heightAbove } from '@vario/engine/flight/height-above'
import { isLow } from '@vario/engine/flight/battery-gauge'
import { shallowEqual } from 'react-redux'
import { steadyTrack } from '@vario/engine/flight/steady-track'
import { timeLeftText } from '@vario/utils/battery-text'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useBattery } from '@vario/hooks/reads/backup'
import { useFlightState } from '@vario/hooks/reads/flight'
import { useHeightAboveGround } from '@vario/hooks/reads/terrain'
import { useMapUp } from '@vario/hooks/map-view/use-map-up'
import { useReading } from '@vario/hooks/use-reading'
import { useShownAltitude } from '@vario/hooks/reads/altimeter'
import { useTakeoff } from '@vario/hooks/reads/cockpit'
import { useTurn } from '@vario/hooks/map-view/use-turn'
import { useUnits } from '@vario/hooks/reads/preferences'
import { DASH, type Quantity, bearingText } from '@vario/utils/units'
import { clockText, hoursText } from '@vario/utils/time-text'
import {
    useClosingReadout,
    useFaiReadout,
} from '@vario/components/organisms/scoring/guide-readouts'
import { useCourse, useTarget } from '@vario/hooks/reads/waypoints'

/** `dialog` is for a field whose tap opens one. */
export type FieldReadout = Readout & { dialog?: React.ReactNode }

export interface FieldEntry {
    /** For the pilot who chooses it. */
    name: string
    about: string
    /** It should select what it shows, not the raw value, so that it renders only when that changes. */
    useReadout: () => FieldReadout
}

const windReadout = (
    { wind, t }: FlightState,
    speed: Quantity,
    upDeg: number,
): Readout => {
    const ageMin = wind && t ? Math.floor((t - wind.t) / 60_000) : 0
    const isFull = wind?.quality === 'fullCircle'
    const quality =
        ageMin > 0 ? `${ageMin} min ago` : isFull ? 'full circle' : 'partial'
    return {
        testID: 'wind',
        label: 'Wind',
        unit: speed.unit,
        value: speed.number(wind?.speedKmh),
        digits: 2,
        note: wind ? `${bearingText(wind.dirDeg)} ${quality}` : undefined,
        turnDeg: wind && Math.round(wind.dirDeg + 180 - upDeg),
        arrow: isFull ? 'wind' : 'windGuess',
        arrowTone: 'second',
    }
}

/** Every field of the flight screen and the map page. The keys are stored in the pilot's choice, so they never change. */
export const FIELDS: Record<string, FieldEntry> = {
    altitude: {
        name: 'Altitude',
        about: 'As the altimeter is set: GNSS, QNH, QNE or QFE',
        useReadout: () => {
            const navigation = useAppNavigation()
            const { altitude } = useUnits()
            const { altitudeM, label, gapM } = useShownAltitude()
            return {
                testID: 'altitude',
                label: `Alt ${label}${gapM === null ? '' : ' · Check QNH'}`,
                value: altitude.number(altitudeM),
                unit: altitude.unit,
                digits: 4,
                tone: gapM === null ? 'ink' : 'caution',
                onPress: () => navigation.navigate('Altimeter'),
            }
        },
    },
    aboveGround: {
        name: 'Height above ground',
        about: 'Needs the terrain tile of the place',
        useReadout: () => {
            const { altitude } = useUnits()
            const ground = useHeightAboveGround()
            // Coarse terrain can be a mountain's height out, so it gives no number to fly by.
            const isCoarse = ground !== null && !ground.certain
            return {
                testID: 'above-ground',
                label: 'AGL',
                unit: altitude.unit,
                value: altitude.number(isCoarse ? null : ground?.heightM),
                note: isCoarse
                    ? ground.hasTile
                        ? 'tile has gap'
                        : 'no tile'
                    : undefined,
                noteTone: 'caution',
                digits: 4,
            }
        },
    },
    aboveTakeoff: {
        name: 'Height above take-off',
        about: 'By the barometer, or without one by GNSS',
        useReadout: () => {
            const { altitude } = useUnits()
            const takeoff = useTakeoff()
            return {
                testID: 'above-takeoff',
                label: 'Over TO',
                unit: altitude.unit,
                value: useFlightState(state =>
                    altitude.number(takeoff && heightAbove(takeoff, state)),
                ),
                digits: 4,
            }
        },
    },
    ...GLIDE_FIELDS,
    flightLevel: {
        name: 'Flight level',
        about: 'Pressure altitude in hundreds of feet, as airspace uses it',
        useReadout: () => ({
            testID: 'flight-level',
            label: 'FL',
            value: useFlightState(({ baroAltM }) =>
                baroAltM === null
                    ? DASH
                    : flightLevel(baroAltM).toFixed(1).replace('-', '−'),
            ),
            digits: 3.5,
        }),
    },
    average: {
        name: 'Average climb',
        about: 'Over the last 20 s',
        useReadout: () => {
            const { climb } = useUnits()
            return {
                testID: 'average',
                label: 'Avg',
                unit: climb.unit,
                value: useReading(({ thermals }) =>
                    climb.number(thermals.climb.averageMs),
                ),
                digits: 3.5,
            }
        },
    },
    thermalGain: {
        name: 'Thermal gain',
        about: 'Height gained since the first turn of this thermal',
        useReadout: () => {
            const { altitude } = useUnits()
            return {
                testID: 'thermal-gain',
                label: 'Gain',
                unit: altitude.unit,
                value: useReading(({ thermals }) =>
                    altitude.number(thermals.climb.thermalGainM),
                ),
                digits: 4,
            }
        },
    },
    glideRatio: {
        name: 'Glide ratio',
        about: 'The glide being flown, over the ground',
        useReadout: () => ({
            testID: 'glide-ratio',
            label: 'Glide',
            unit: ':1',
            value: useReading(
                ({ thermals }) => thermals.climb.glideRatio?.toFixed(1) ?? DASH,
            ),
            digits: 3.5,
        }),
    },
    speed: {
        name: 'Ground speed',
        about: 'From GNSS',
        useReadout: () => {
            const { speed } = useUnits()
            return {
                testID: 'speed',
                label: 'Speed',
                unit: speed.unit,
                value: useFlightState(state => speed.number(state.speedKmh)),
            }
        },
    },
    heading: {
        name: 'Heading',
        about: 'The true track over the ground',
        useReadout: () => ({
            testID: 'heading',
            label: 'Heading',
            value: useFlightState(state => bearingText(steadyTrack(state))),
            digits: 3.7,
        }),
    },
    wind: {
        name: 'Wind',
        about: 'The arrow points downwind, turned like the map',
        useReadout: () => {
            const { speed } = useUnits()
            const upDeg = useMapUp() ?? 0
            return useReading(
                ({ flight }) => windReadout(flight.state, speed, upDeg),
                shallowEqual,
            )
        },
    },
    toClose: {
        name: 'Way to close',
        about: 'To the next closing circle of the triangle in the making',
        useReadout: useClosingReadout,
    },
    toFai: {
        name: 'Way to FAI',
        about: 'To the nearest turn that makes the triangle FAI',
        useReadout: useFaiReadout,
    },
    toTarget: {
        name: 'Distance to the target',
        about: 'In a straight line',
        useReadout: () => {
            const { distance } = useUnits()
            return {
                testID: 'to-target',
                label: 'To go',
                unit: distance.unit,
                value: distance.number(useCourse(useTarget())?.distanceKm),
                digits: 3.5,
            }
        },
    },
    toTakeoff: {
        name: 'Way to the take-off',
        about: 'The distance, and which way to turn',
        useReadout: () => {
            const { distance } = useUnits()
            const takeoff = useTakeoff()
            const course = useCourse(
                takeoff && { ...takeoff, elevM: takeoff.gnssMslM },
            )
            return {
                testID: 'to-takeoff',
                label: 'To TO',
                unit: distance.unit,
                value: distance.number(course?.distanceKm),
                turnDeg: useTurn(course?.bearingDeg),
                digits: 2.5,
            }
        },
    },
    battery: {
        name: 'Battery',
        about: 'The phone’s charge, and the time that it will last',
        useReadout: () => {
            const battery = useBattery()
            const minutes = battery?.minutesLeft ?? null
            return {
                testID: 'battery',
                label: 'Battery',
                unit: '%',
                value: battery ? (100 * battery.level).toFixed(0) : DASH,
                tone: battery && isLow(battery) ? 'caution' : 'ink',
                note:
                    minutes === null
                        ? undefined
                        : `${timeLeftText(minutes)} left`,
            }
        },
    },
    clock: {
        name: 'Clock',
        about: 'The time of day, from GNSS, in the phone’s time zone',
        useReadout: () => {
            const minute = useFlightState(({ t }) =>
                t === null ? null : Math.floor(t / 60_000),
            )
            return {
                testID: 'clock',
                label: 'Clock',
                value: minute === null ? DASH : clockText(60_000 * minute),
            }
        },
    },
    flightTime: {
        name: 'Flight time',
        about: 'Hours and minutes since take-off',
        useReadout: () => {
            const takeoff = useTakeoff()
            const minutes = useFlightState(({ t }) =>
                takeoff && t !== null
                    ? Math.max(0, Math.floor((t - takeoff.t) / 60_000))
                    : null,
            )
            return {
                testID: 'flight-time',
                label: 'Time',
                unit: 'h',
                value: minutes === null ? DASH : hoursText(minutes),
                digits: 3.5,
            }
        },
    },
}
