import IGCParser from 'igc-parser'
import { backupFile } from '@vario/services/data/phone-backup/write'
import { encodeChange } from '@vario/models/flight-record'
import { flightFile } from '@vario/services/data/logbook/exports'
import { importFlights } from '@vario/services/data/logbook/import'
import { listFlights } from '@vario/services/data/logbook/flights'
import { namedFile } from '../../../../fixtures/files'
import { picked } from '../../../support/whole-phone'
import { randomBytes } from 'node:crypto'
import { restoreBackup } from '@vario/services/data/phone-backup/restore'
import { setFlightState } from '@vario/services/data/logbook/marks'
import { signatureFault } from '@vario/formats/igc/signing/verify'
import { signatureOf } from '@vario/services/data/logbook/signing'
import { type App, Phone, REPLAY } from '../../../support/phone'
import {
    NOON,
    SHORT_FLIGHT,
    glide,
    simulate,
    stand,
} from '../../../../fixtures/logs'
import { gpsBabel, itWithGpsBabel } from '../../../support/gpsbabel'
import { unzipSync, zipSync } from 'fflate'

const key = new Uint8Array(randomBytes(32))
const WITH_KEY = {
    signingSettings: { key: Buffer.from(key).toString('hex'), maker: 'XVT' },
}
const DAY = [stand(70), ...SHORT_FLIGHT, stand(200)]

const exported = async (app: App) => {
    const [{ id }] = await listFlights(app.book)
    const { name, bytes } = await flightFile(app.book, id, 'igc')
    return {
        name,
        text: Buffer.from(bytes).toString(),
        fault: signatureFault(bytes, key),
        shown: await signatureOf(app.book, app.logging.signing, id),
    }
}
const SIGNED = { fault: null, shown: 'signed' }
const UNSIGNED = {
    fault: expect.stringMatching(/no G record/),
    shown: 'unsigned',
}

/** The app is killed 200 s into the day, and its log is then left as `change` makes it. */
const crashed = async (change = (text: string) => text) => {
    const phone = new Phone()
    const first = await phone.launch(WITH_KEY)
    await first.fly(simulate(DAY), 200)
    expect(await exported(first)).toMatchObject({ shown: 'due' })
    const [{ id, igcPath }] = await listFlights(first.book)
    const text = Buffer.from((await phone.files.read(igcPath))!).toString()
    await phone.files.write(igcPath, Buffer.from(change(text)))
    return { phone, id, text }
}
const flyOn = (app: App) =>
    app.fly(
        simulate([glide(60), stand(200)], {
            startT: NOON + 230_000,
            start: { lat: 46.488, lon: 8.1, altitudeM: 1950, headingDeg: 180 },
        }),
    )
const finish = (app: App, id: string) =>
    setFlightState(app.logging, id, 'finished')
const raise = (text: string) => text.replace(/(B120200.{18})0/, '$11')

it('signs a flight as it lands, and notices a later change', async () => {
    const phone = new Phone()
    const app = await phone.launch(WITH_KEY)
    await app.fly(simulate(DAY))
    const { text, ...rest } = await exported(app)
    expect(rest).toEqual({ ...SIGNED, name: '2026-06-20-XVT-VFL-01.igc' })
    expect(text).toMatch(/^AXVT/)

    const [{ id, igcPath }] = await listFlights(app.book)
    await phone.files.write(igcPath, Buffer.from(raise(text)))
    expect(await exported(app)).toMatchObject({ shown: 'broken' })
    // Nor is it signed anew when its end is cut off.
    await phone.files.write(
        igcPath,
        Buffer.from(text.slice(0, text.indexOf('B120400'))),
    )
    await setFlightState(app.logging, id, 'corrupt')
    await finish(app, id)
    expect(await exported(app)).toMatchObject(UNSIGNED)
})

it('signs all of a log that a full disk held up', async () => {
    const phone = new Phone()
    const app = await phone.launch(WITH_KEY)
    const day = simulate(DAY)
    await app.fly(day, 150)
    const writes = (['append', 'writeAt'] as const).map(call =>
        jest.spyOn(phone.files, call).mockRejectedValue(new Error('full')),
    )
    day.advance(day.durationS, app.computer)
    await app.logging.recorder.flush()
    await app.logging.recorder.flush()
    for (const write of writes) write.mockRestore()
    await app.idle()
    expect(await exported(app)).toMatchObject({
        ...SIGNED,
        text: expect.stringContaining('B120600'),
    })
})

describe.each([
    ['goes on', flyOn],
    ['is finished', finish],
])('a log that %s after a crash', (_, end) => {
    it.each([
        ['as it was left', (text: string) => text, SIGNED],
        ['with a torn line', (text: string) => text.slice(0, -9), SIGNED],
        ['with a changed fix', raise, UNSIGNED],
        [
            'with another pilot',
            (text: string) => text.replace('NKN', 'Eve'),
            UNSIGNED,
        ],
    ])('%s', async (_, change, outcome) => {
        const { phone, id } = await crashed(change)
        const app = await phone.launch(WITH_KEY)
        await end(app, id)
        expect(await listFlights(app.book)).toMatchObject([
            { id, state: 'finished' },
        ])
        const file = await exported(app)
        expect(file).toMatchObject(outcome)
        expect(
            new Set(file.text.match(/^B.*/gm)!.map(line => line.length)).size,
        ).toBe(1)
    })
})

it('never signs what came from outside, not even its own unfinished log', async () => {
    const { id, text } = await crashed()
    const zip = zipSync({
        [`flights/${id}.igc`]: Buffer.from(text),
        [`flights/${id}.jsonl`]: encodeChange({
            state: 'recording',
            isSignatureDue: true,
        }),
    })
    for (const file of [namedFile('a.igc', text), namedFile('book.zip', zip)]) {
        const app = await new Phone().launch(WITH_KEY)
        const { added } = await importFlights(app.book, [file])
        await finish(app, added[0])
        expect(await exported(app)).toMatchObject({ text })
    }
})

it('is still signed after a restore, also over a backup made in flight', async () => {
    const { phone, id } = await crashed()
    const old = await phone.launch(WITH_KEY)
    const backUp = () => picked(backupFile(old, { withImports: false }))
    const early = await backUp()
    await flyOn(old)
    const late = await backUp()

    const app = await new Phone().launch(WITH_KEY)
    await restoreBackup(app, early)
    await finish(app, id)
    expect(await exported(app)).toMatchObject(UNSIGNED)
    await restoreBackup(app, late)
    expect(await exported(app)).toEqual({ ...(await exported(old)), ...SIGNED })
    expect(await listFlights(app.book)).toMatchObject([{ damage: null }])
})

itWithGpsBabel(
    'exports a resumed, signed log that other programs read',
    async () => {
        const app = await (await crashed()).phone.launch(WITH_KEY)
        await flyOn(app)
        const { text, fault } = await exported(app)
        expect(fault).toBeNull()
        const fixes = text.match(/^B/gm)!.length
        expect(IGCParser.parse(text, { lenient: false }).fixes).toHaveLength(
            fixes,
        )
        const { stdout, stderr } = gpsBabel(text, '-i igc -f - -o gpx -F -')
        expect(stderr).toBe('')
        expect(stdout.match(/<trkpt/g)).toHaveLength(2 * fixes)
    },
)

it('leaves the key in no file, setting or backup', async () => {
    const phone = new Phone()
    const app = await phone.launch(WITH_KEY)
    await app.fly(simulate(DAY))
    const zip: Uint8Array[] = []
    await backupFile(app, { withImports: true }).writeTo(
        async bytes => void zip.push(bytes.slice()),
    )
    const kept = [
        ...Object.values(unzipSync(Buffer.concat(zip))),
        ...phone.files.paths.map(path => phone.files.peek(path)!),
        ...phone.settings.texts.values(),
    ].map(each => Buffer.from(each).toString('latin1').toLowerCase())
    expect(kept.filter(text => text.startsWith('axvt'))).toHaveLength(2)
    for (const encoding of ['hex', 'base64', 'latin1'] as const)
        expect(kept.join()).not.toContain(
            Buffer.from(key).toString(encoding).toLowerCase(),
        )
})

it('never signs a replay', async () => {
    const app = await new Phone().launch(WITH_KEY)
    app.status.replay.set(REPLAY)
    await app.fly(simulate(DAY))
    expect(await exported(app)).toMatchObject(UNSIGNED)
})

it('logs unsigned with a key that is wrong, and says why', async () => {
    const app = await new Phone().launch({
        signingSettings: { key: 'secret', maker: 'XVT' },
    })
    expect(app.logging.signing).toEqual({
        signatory: null,
        reason: expect.stringMatching(/must be 64 hex digits/),
    })
    expect(app.logging.hasLogged.get()).toBe(false)
    await app.fly(simulate(DAY))
    expect(await exported(app)).toMatchObject(UNSIGNED)
    expect(app.logging.hasLogged.get()).toBe(true)
})
