import { FlownTrack } from '@vario/engine/map/flown-track'
import { distanceM } from '@vario/engine/geo/sphere'
import { positionOf } from '@vario/engine/analysis/series'
import { TWO_THERMALS, trackOfLegs } from '../../../fixtures/profiles'

describe('the flown track', () => {
    const log = trackOfLegs(
        Array(36).fill(TWO_THERMALS).flat(),
        { lat: 46, lon: 179 },
        3,
    )
    const track = new FlownTrack()
    const hours = Array.from({ length: 10 }, () => ({ points: 0, changes: 0 }))
    for (let i = 0; i < 36_000; i++) {
        const before = track.chunks
        track.add(positionOf(log, i))
        const hour = hours[Math.floor(i / 3600)]
        hour.changes += track.chunks.filter(
            chunk => !before.includes(chunk),
        ).length
        hour.points = track.chunks.reduce(
            (sum, chunk) => sum + chunk.points.length,
            0,
        )
    }

    it('costs no more to draw in hour 10 than in hour 2', () => {
        expect(hours[9].points).toBeLessThanOrEqual(hours[1].points * 1.1)
        expect(hours[9].changes).toBe(hours[1].changes)
        expect(track.tail.length).toBeLessThanOrEqual(60)
    })

    it('runs unbroken from the take-off to the last fix', () => {
        const lines = [...track.chunks.map(chunk => chunk.points), track.tail]
        expect(lines[0][0]).toEqual(positionOf(log, 0))
        expect(track.tail.at(-1)).toEqual(positionOf(log, 35_999))
        lines
            .slice(1)
            .forEach((line, i) =>
                expect(distanceM(line[0], lines[i].at(-1)!)).toBe(0),
            )
    })

    it('keeps every fix of the last five minutes', () => {
        expect(
            track.chunks.slice(-5).map(chunk => chunk.points.length),
        ).toEqual([61, 61, 61, 61, 61])
    })
})
