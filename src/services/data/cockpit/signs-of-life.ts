import type { Base } from '@vario/services/data/base'
import type { Cues } from '@vario/services/data/sound/cues'
import type { FlightState } from '@vario/types/flight'
import type { Unit } from '@vario/services/data/unit'
import { batteryText } from '@vario/utils/battery-text'
import { hoursText } from '@vario/utils/time-text'
import { isLow } from '@vario/engine/flight/battery-gauge'
import { observable } from '@vario/services/core/observable'
import type { LifeSign, PreflightItem } from '@vario/types/notices'

const good = (text: string): LifeSign => ({ text, isGood: true })
const bad = (text: string): LifeSign => ({ text, isGood: false })

/** Tells a pilot who is not looking that the app works: by sounds, in Android's notification, and on the backup screen. */
export class SignsOfLife implements Unit {
    readonly name = 'The signs of life'
    readonly readings = {
        /** The log, GNSS, and the battery if its level is known. */
        signs: observable<readonly LifeSign[]>([]),
    }
    private hasBeenReady = false
    private flightId: string | null = null
    private hasSaved = false
    private shown = ''

    constructor(
        private readonly base: Base,
        private readonly cues: Cues,
    ) {}

    start(): void {
        const { status } = this.base
        status.logging.watch(({ flightId }) => {
            if (flightId !== null && flightId !== this.flightId) {
                this.hasBeenReady = true
                this.hasSaved = false
                this.cues.play('loggingStarted')
            }
            this.flightId = flightId
        })
        status.savedFlightId.watch(() => {
            // A sound would wake the audio output of a vario that is off.
            if (status.switchedOff.get()) return
            this.hasSaved = true
            this.cues.play('flightSaved')
        })
        status.switchedOff.watch(() => {
            this.hasBeenReady = this.hasSaved = false
            this.shown = ''
        })
        status.replay.watch(replay => {
            if (replay?.progress === 0) this.hasSaved = false
        })
    }

    update(state: FlightState): void {
        const { status, devices, notices } = this.base
        const isReplay = status.replay.get() !== null
        const log = this.logSign(state)
        if (!this.hasBeenReady && log.isGood && !isReplay) {
            this.hasBeenReady = true
            this.cues.play('ready')
        }

        const signs = [log, gnssSign(state), ...this.batterySigns()]
        const title = (isReplay ? 'Replay: ' : '') + log.text
        const detail = [
            ...signs.slice(1).map(sign => sign.text),
            ...notices.preflight
                .get()
                .filter(isUnsaid)
                .map(item => item.label),
        ].join(' · ')
        const shown = `${title} ${log.isGood} ${detail}`
        if (shown === this.shown) return
        this.shown = shown
        this.readings.signs.set(signs)
        devices.sensors.showStatus(title, detail)
    }

    private logSign({ t, position, varioMs }: FlightState): LifeSign {
        const { status, settings } = this.base
        const { flightId, since, waitingForFix, isFailing } =
            status.logging.get()
        if (isFailing) return bad('Log not saved')
        if (flightId !== null) {
            const ms = t === null || since === null ? 0 : Math.max(0, t - since)
            return good(`Logging ${hoursText(Math.floor(ms / 60_000))}`)
        }
        const willLog =
            status.replay.get() !== null ||
            (status.locationAllowed.get() &&
                (waitingForFix || settings.autoStart.get()))
        if (!willLog)
            return bad(this.hasSaved ? 'Saved, not logging' : 'Not logging')
        if (this.hasSaved) return good('Flight saved')
        return position && varioMs !== null
            ? good('Ready to log')
            : bad('Not ready')
    }

    private batterySigns(): LifeSign[] {
        const battery = this.base.status.battery.get()
        if (!battery) return []
        const text = `${battery.isCharging ? 'Charging' : 'Battery'} ${batteryText(battery)}`
        return [{ text, isGood: !isLow(battery) }]
    }
}

const gnssSign = ({ position, doubtfulFix }: FlightState): LifeSign =>
    position ? good('GNSS ok') : bad(doubtfulFix ? 'GNSS doubtful' : 'No GNSS')

/** Whether a pre-flight item says more than the signs do. */
export const isUnsaid = ({ id }: PreflightItem): boolean =>
    id !== 'fix' && id !== 'battery'
