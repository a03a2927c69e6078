import { ReplayPacer } from '@vario/engine/flight/replay-pacer'
import type { SensorInventory } from '@vario/types/devices'
import { computer } from './computer'
import { defineReading } from './readings'
import { loggingStatus } from '@vario/services/data/logbook/status'
import { nextOpening } from './visibility'
import { replayStatus } from './status'
import { reportError } from '@vario/services/device/crash-reports'
import { sensorSource } from '@vario/services/device/sensor-source'
import type { SampleFeed, SampleSink } from '@vario/types/samples'

/** A fast replay may take this much of each tick; the rest is left to the screen. */
const REPLAY_BUDGET_MS = 8

/** Null while the vario is switched off. */
export const sensorInventory = defineReading<SensorInventory | null>(
    'sensorInventory',
    null,
)
export const switchedOff = defineReading('switchedOff', false)

let pacer: ReplayPacer | null = null

const play = (replay: ReplayPacer, realS: number): void => {
    const deadline = performance.now() + REPLAY_BUDGET_MS
    replay.play(realS, computer, () => performance.now() < deadline)
    const status = replayStatus.get()
    const progress = Math.floor(replay.progress * 200) / 200
    if (progress === 1) endReplay()
    else if (status && status.progress !== progress)
        replayStatus.set({ ...status, progress })
}

/** During a replay the phone's samples are dropped, and its ticks pace the replay, so that needs no timer either. */
const phoneSink: SampleSink = {
    imu: (clockS, ax, ay, az, qx, qy, qz, qw) => {
        if (!pacer) computer.imu(clockS, ax, ay, az, qx, qy, qz, qw)
    },
    pressure: (clockS, hPa) => {
        if (!pacer) computer.pressure(clockS, hPa)
    },
    fix: (clockS, fix) => {
        if (!pacer) computer.fix(clockS, fix)
    },
    tick: clockS => (pacer ? play(pacer, clockS) : computer.tick(clockS)),
}

const isLoggingRealFlight = (): boolean =>
    !pacer && loggingStatus.get().flightId !== null

/** Switched off from outside the app, the vario comes back when the app is opened, as at a fresh start. */
const switchOffUntilOpened = (): void => {
    switchOff().catch(reportError)
    nextOpening().then(switchOn).catch(reportError)
}

let lastSwitch: Promise<unknown> = Promise.resolve()

/** One at a time, so that a slow start cannot undo the switching off that followed it. */
const inTurn = (step: () => Promise<void>): Promise<void> => {
    const done = lastSwitch.then(step)
    lastSwitch = Promise.allSettled([done])
    return done
}

const start = async (): Promise<void> => {
    sensorInventory.set(
        await sensorSource.start(phoneSink, switchOffUntilOpened),
    )
    switchedOff.set(false)
}

export const switchOn = (): Promise<void> => inTurn(start)

/** Takes up changed permissions, unless the vario is switched off. */
export const restartSensors = (): Promise<void> =>
    inTurn(async () => {
        if (!switchedOff.get()) await start()
    })

/** Stops the sensors, GNSS and tone to spare the battery. An open log is finished. */
export const switchOff = (): Promise<void> =>
    inTurn(async () => {
        switchedOff.set(true)
        sensorInventory.set(null)
        await sensorSource.stop()
        returnToPhone()
    })

const returnToPhone = (): void => {
    pacer = null
    computer.reset()
    replayStatus.set(null)
}

export const beginReplay = async (
    name: string,
    feed: SampleFeed,
    speed: number,
): Promise<void> => {
    if (switchedOff.get()) await switchOn()
    if (isLoggingRealFlight())
        throw new Error(
            'A flight is being logged. Stop it before you start a replay.',
        )
    computer.reset()
    pacer = new ReplayPacer(feed, speed)
    replayStatus.set({ name, speed, progress: 0 })
}

export const setReplaySpeed = (speed: number): void => {
    const status = replayStatus.get()
    if (!pacer || !status) return
    pacer.speed = speed
    replayStatus.set({ ...status, speed })
}

export const endReplay = (): void => {
    if (pacer) returnToPhone()
}
