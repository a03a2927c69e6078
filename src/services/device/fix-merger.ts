import type { LocationObject } from 'expo-location'
import type { ReceiverFix } from '@vario/specs/NativeFlightSensors'
import { mendWeekRollover } from '@vario/engine/flight/gps-week'
import type { Fix, SampleSink } from '@vario/types/samples'

/** Android's receiver has precedence until it has missed two fixes. */
const RECEIVER_FRESH_S = 2.5
/** A position less exact than this comes from cell towers or Wi-Fi, not from satellites. */
const WORST_ACCURACY_M = 60
/** Both systems begin with the last position that they knew, which may be yesterday's. */
const OLDEST_S = 30

/** expo-location marks what is missing with a negative number on iOS, and with 0 on Android. */
const fixOf = (
    { timestamp, coords }: LocationObject,
    platform: 'android' | 'ios',
): Fix => {
    const given = (value: number | null): number | null =>
        value !== null && (platform === 'ios' ? value >= 0 : value > 0)
            ? value
            : null
    return {
        t: Math.round(timestamp),
        lat: coords.latitude,
        lon: coords.longitude,
        // The background task gives ellipsoid height on both platforms; the other ways to ask do not.
        ellM: (coords.altitudeAccuracy ?? 0) > 0 ? coords.altitude : null,
        speedMs: given(coords.speed),
        trackDeg: given(coords.heading),
        satCount: null,
    }
}

/** Makes one stream of fixes from expo-location's and, on Android, the receiver's own. */
export class FixMerger {
    private receiverS = -Infinity
    private lastS = -Infinity

    constructor(
        private readonly platform: 'android' | 'ios',
        private readonly sink: Pick<SampleSink, 'fix'>,
    ) {}

    fromReceiver(
        { clockS, t, lat, lon, ellM, speedMs, trackDeg, satCount }: ReceiverFix,
        systemT: number,
    ): void {
        this.receiverS = clockS
        this.pass(clockS, {
            t: mendWeekRollover(t, systemT),
            lat,
            lon,
            ellM: ellM ?? null,
            speedMs: speedMs ?? null,
            trackDeg: trackDeg ?? null,
            satCount: satCount ?? null,
        })
    }

    /** `nowS` and `systemT` are the same moment, in sample time and on the system clock. */
    fromLocationTask(
        locations: readonly LocationObject[],
        nowS: number,
        systemT: number,
    ): void {
        for (const location of locations) {
            const fix = fixOf(
                {
                    ...location,
                    timestamp: mendWeekRollover(location.timestamp, systemT),
                },
                this.platform,
            )
            const ageS = Math.max(0, (systemT - fix.t) / 1000)
            const accuracyM = location.coords.accuracy ?? 0
            const usable =
                ageS <= OLDEST_S &&
                accuracyM >= 0 &&
                accuracyM <= WORST_ACCURACY_M
            if (usable && nowS - ageS - this.receiverS > RECEIVER_FRESH_S)
                this.pass(nowS - ageS, fix)
        }
    }

    private pass(clockS: number, fix: Fix): void {
        if (clockS <= this.lastS) return
        this.lastS = clockS
        this.sink.fix(clockS, fix)
    }
}
