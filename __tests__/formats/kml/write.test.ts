import { SaxesParser } from 'saxes'
import { XMLParser } from 'fast-xml-parser'
import fc from 'fast-check'
import { finishJob } from '@vario/engine/job'
import { sliceTrack } from '@vario/engine/logging/track'
import { spawnSync } from 'node:child_process'
import { type KmlFlight, writeKml } from '@vario/formats/kml/write'
import {
    TWO_THERMALS,
    profileOf,
    trackOfLegs,
} from '../../../fixtures/profiles'

const track = trackOfLegs(TWO_THERMALS)
const profile = profileOf({ ...track, gnssDatum: 'ellipsoid' })
const points = [0, 320, 820].map(i => ({
    t: track.t[i],
    lat: track.lat[i],
    lon: track.lon[i],
}))

const kmlOf = (flight: Partial<KmlFlight> = {}) =>
    finishJob(
        writeKml({
            name: 'Fiesch',
            profile,
            route: { name: 'FAI triangle', points, closed: true },
            ...flight,
        }),
    )

const documentOf = (kml: string) => {
    // It throws at anything that is not well-formed.
    new SaxesParser({ xmlns: true }).write(kml).close()
    return new XMLParser({
        parseTagValue: false,
        trimValues: false,
        isArray: name => ['Placemark', 'Folder', 'LineString'].includes(name),
    }).parse(kml).kml.Document
}

describe('writeKml', () => {
    it('gives every fix its time and its height above sea level', () => {
        const timed = documentOf(kmlOf()).Placemark[0]['gx:Track']
        expect(timed.altitudeMode).toBe('absolute')
        expect(timed.when).toHaveLength(1021)
        expect(timed['gx:coord']).toHaveLength(1021)
        expect(timed.when[1020]).toBe('2024-06-01T10:17:00Z')
        expect(timed['gx:coord'][0]).toBe('8.000000 46.000000 952.0')
    })

    it('colours each step of the track once, by its climb', () => {
        const kml = kmlOf()
        const steps = new Map<string, number>()
        for (const band of documentOf(kml).Folder[0].Placemark)
            for (const { coordinates } of band.MultiGeometry.LineString)
                steps.set(
                    band.name,
                    (steps.get(band.name) ?? 0) +
                        coordinates.split(' ').length -
                        1,
                )
        expect([...steps.values()].reduce((a, b) => a + b)).toBe(1020)
        expect(Math.abs(steps.get('2 to 3.5 m/s')! - 400)).toBeLessThan(25)
        expect(kml).toMatch(/id="climb-5">\s*<LineStyle>\s*<color>ff2b35e8</)
    })

    it.each([
        [true, ['TP1', 'TP2', 'TP3'], 4],
        [false, ['Start', 'TP1', 'Finish'], 3],
    ])(
        'draws the route (closed: %s) at the heights flown',
        (closed, names, corners) => {
            const [line, ...marks] = documentOf(
                kmlOf({ route: { name: 'Route', points, closed } }),
            ).Folder[1].Placemark
            expect(line.LineString[0].coordinates.split(' ')).toHaveLength(
                corners,
            )
            expect(marks.map((mark: { name: string }) => mark.name)).toEqual(
                names,
            )
            expect(marks[2].Point.coordinates).toMatch(/,1457\.0$/)
        },
    )

    it("keeps the pilot's text as text", () => {
        const name = 'Höhe 🪂 <b>&amp;</b> ]]> "$&" </name>'
        expect(documentOf(kmlOf({ name, description: name }))).toMatchObject({
            name,
            Snippet: name,
        })
        const short = profileOf(sliceTrack(track, 0, 3))
        const codeUnit = fc.nat(0xffff).map(code => String.fromCharCode(code))
        fc.assert(
            fc.property(
                fc.string({
                    unit: fc.oneof(
                        codeUnit,
                        fc.constantFrom(...'\0\b<&\ud800'),
                    ),
                }),
                text => {
                    expect(
                        documentOf(
                            kmlOf({
                                name: text,
                                description: text,
                                profile: short,
                            }),
                        ).Placemark,
                    ).toHaveLength(3)
                },
            ),
            { seed: 3 },
        )
    })

    it('lays a log with no heights on the ground', () => {
        const none = track.t.map(() => NaN)
        const kml = kmlOf({
            profile: profileOf({ ...track, baroAltM: none, gnssAltM: none }),
        })
        expect(kml).not.toMatch(/absolute|NaN/)
    })

    it.each([0, 1])('is well-formed with %d fixes', count => {
        const kml = kmlOf({ profile: profileOf(sliceTrack(track, 0, count)) })
        expect(documentOf(kml).name).toBe('Fiesch')
        expect(kml).not.toMatch(/undefined|NaN/)
    })

    const hasGpsbabel = !spawnSync('gpsbabel', ['-V']).error
    ;(hasGpsbabel ? it : it.skip)(
        'is read by GPSBabel (skipped without it)',
        () => {
            const { stdout, status } = spawnSync(
                'gpsbabel',
                '-i kml -f - -o gpx -F -'.split(' '),
                {
                    input: kmlOf(),
                    encoding: 'utf8',
                },
            )
            expect(status).toBe(0)
            expect(stdout).toMatch(
                /<ele>952\.000<\/ele>\s*<time>2024-06-01T10:00:00Z/,
            )
            expect(stdout).toContain('<name>TP3</name>')
        },
    )
})
