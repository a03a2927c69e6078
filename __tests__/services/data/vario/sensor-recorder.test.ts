import { Desk } from '../../../../tools/desk/desk'
import type { SampleSink } from '@vario/types/samples'
import { deleteFlight } from '@vario/services/data/logbook/marks'
import { filterCsv } from '../../../../tools/cli/commands/filter'
import { flightOf } from '../../../support/vario-run'
import { gunzipSync } from 'node:zlib'
import { type App, Phone } from '../../../support/phone'

let phone: Phone
let app: App
let sink: SampleSink

const launch = async () => {
    const { sensors } = new Desk().runtime.devices
    app = await phone.launch({
        sensors: {
            ...sensors,
            start: async own => {
                sink = own
                return { imu: true, barometer: true }
            },
        },
    })
    await app.source.switchOn()
}

const soaring = (hour = 12) =>
    flightOf(
        [
            { kind: 'ground', durationS: 10 },
            { kind: 'thermal', durationS: 200 },
        ],
        { startT: Date.UTC(2026, 5, 1, hour), phone: { imuHz: 20, baroHz: 5 } },
    )

/** Through the phone's own sensors, which give a gyroscope too. */
const fly = async (flight = soaring(), fromS = 0, untilS = 60) => {
    for (let atS = fromS + 5; atS <= untilS; atS += 5) {
        flight.advance(atS, {
            ...sink,
            imu: (...sample) => {
                sink.imu(...sample)
                sink.gyro!(sample[0] + 0.001, NaN, 0.25, -0.5)
            },
        })
        await app.logging.recorder.flush()
        await app.sensorRecorder.idle()
    }
    return app.status.logging.get().flightId!
}

const land = async () => {
    await app.logging.stopLog()
    await app.sensorRecorder.idle()
    app.computer.reset()
}

const shared = async (id: string) => {
    const pieces: Uint8Array[] = []
    await app.sensorRecorder
        .fileOf(id)
        .writeTo(async piece => void pieces.push(piece))
    return gunzipSync(Buffer.concat(pieces)).toString()
}
const timesOf = (csv: string) => csv.trim().split('\n').slice(1).map(parseFloat)
const recorded = () => [...app.sensorRecorder.sizes.get().keys()]
const onDisk = () =>
    phone.files.paths.filter(path => path.startsWith('sensors/'))

beforeEach(async () => {
    phone = new Phone()
    await launch()
    await app.settings.recordSensors.set(true)
})

it('records nothing by default, and never a replay', async () => {
    await app.source.beginReplay('Demo', soaring(), 100)
    for (let tick = 0; app.status.replay.get(); tick++) sink.tick(tick)
    await app.idle()
    await app.sensorRecorder.idle()
    expect(await app.book.all()).toHaveLength(1)
    expect(onDisk()).toEqual([])

    phone = new Phone()
    await launch()
    expect(await fly()).not.toBeNull()
    expect(onDisk()).toEqual([])
})

it('keeps a flight from before its launch, and `filter` makes of it what the pilot heard', async () => {
    const id = await fly()
    const heardMs = app.computer.variometer.climbMs!
    await land()
    const csv = await shared(id)
    expect(csv).toMatch(
        /^t_s,pressure_hpa,gx,gy,gz,ax,ay,az,qx,qy,qz,qw,utc_ms,gnss_alt_m\n/,
    )
    expect(csv).toContain('\n30.0010,,,0.2500,-0.5000,,,,,,,,,\n')
    expect(timesOf(csv)[0]).toBeLessThan(0.1)
    const last = filterCsv(csv).trim().split('\n').pop()!.split(',').map(Number)
    expect(last.slice(0, 2)).toEqual([60, expect.closeTo(heardMs, 1)])
})

it('goes on after a kill that tore the file, and shares what is whole', async () => {
    const flight = soaring()
    const id = await fly(flight)
    const [path] = onDisk()
    await phone.files.write(path, phone.files.peek(path)!.slice(0, -7))
    await launch()
    expect(await fly(flight, 60, 90)).toBe(id)
    const timesS = timesOf(await shared(id))
    expect(timesS.filter(timeS => timeS > 56 && timeS < 60)).toEqual([])
    expect(timesS).toEqual(expect.arrayContaining([54, 65, 85]))
})

it('holds no more than seconds of samples after the clock has jumped back', async () => {
    app.sensorRecorder.tick(1e6)
    const csv = await shared(await fly())
    expect(timesOf(csv)).toContain(54)
})

it('makes room from the oldest flight, and stops at the cap', async () => {
    const first = await fly()
    await land()
    const limitBytes = 1.5 * app.sensorRecorder.sizes.get().get(first)!
    Object.assign(app.sensorRecorder, { limitBytes })
    const second = await fly(soaring(14), 0, 150)
    expect(recorded()).toEqual([second])
    expect(app.sensorRecorder.sizes.get().get(second)).toBeLessThanOrEqual(
        limitBytes,
    )
    expect(app.bannerTexts()).toEqual([
        expect.stringMatching(/recorder has stopped: it has filled/),
    ])
})

it('leaves the log whole when its own file cannot be written', async () => {
    phone.files.fault = path => (path.startsWith('sensors/') ? 3 : null)
    const id = await fly()
    await land()
    expect(app.bannerTexts()).toEqual([
        expect.stringMatching(/recorder has stopped/),
    ])
    expect((await app.book.require(id)).record.state).toBe('finished')
})

it('gives its space to a log that cannot be saved', async () => {
    const flight = soaring()
    await fly(flight)
    phone.files.fault = () => (onDisk().length > 0 ? 0 : null)
    await fly(flight, 60, 90)
    expect(onDisk()).toEqual([])
    expect(app.status.logging.get().isFailing).toBe(false)
})

it('is deleted by itself, or with its flight, also while it is being made', async () => {
    const flight = soaring()
    const first = await fly(flight)
    await app.sensorRecorder.remove(first)
    await fly(flight, 60, 75)
    await land()
    expect(onDisk()).toEqual([])
    expect(await app.book.find(first)).toBeDefined()

    const second = await fly(soaring(14))
    expect(recorded()).toEqual([second])
    await deleteFlight(app.logging, second)
    await app.sensorRecorder.idle()
    expect(onDisk()).toEqual([])
})
