import type { Phase } from '@vario/engine/simulator/script'
import { everySecond, glide, igcText, simulate } from '../fixtures/logs'
import { expect, test } from '@playwright/test'
import { numberIn, setReplaySpeed, startReplay, turnOf } from './support/app'

const WIND = { dirDeg: 285, speedKmh: 18 }

const igcOf = (phases: Phase[]) => ({
    name: 'circles.igc',
    mimeType: 'text/plain',
    buffer: Buffer.from(igcText(everySecond(simulate(phases, { wind: WIND })))),
})

test('acceptance check 7: one circle gives a full-circle wind within 5°', async ({
    page,
}) => {
    await page.goto('/')
    const circle: Phase = { kind: 'circle', durationS: 24, turnS: 24 }
    await startReplay(page, 10, igcOf([glide(20), circle, glide(900)]))

    const arrow = page.getByTestId('wind-fullCircle')
    await expect(arrow).toBeVisible()
    const pointsToDeg = await turnOf(arrow)
    expect(Math.abs(pointsToDeg - (WIND.dirDeg - 180))).toBeLessThan(5)
    await expect(
        page.getByText(/^28\d° (full circle|\d+ min ago)$/),
    ).toBeVisible()
    expect(
        Math.abs((await numberIn(page, 'wind')) - WIND.speedKmh),
    ).toBeLessThan(2)
})

test('circling zooms the map in, and shows the gain and the average', async ({
    page,
}) => {
    await page.goto('/')
    const thermal: Phase = {
        kind: 'thermal',
        durationS: 900,
        approachS: 15,
        offsetM: 35,
    }
    await startReplay(page, 10, igcOf([glide(120), thermal]))
    const scale = page.getByTestId('map-scale')

    await expect.poll(() => numberIn(page, 'glide-ratio')).toBeGreaterThan(8)
    await expect.poll(() => numberIn(page, 'average')).toBeLessThan(-0.9)
    const cruising = await scale.innerText()

    await expect
        .poll(() => numberIn(page, 'thermal-gain'), { timeout: 40_000 })
        .toBeGreaterThan(80)
    await setReplaySpeed(page, 1)
    expect(await numberIn(page, 'average')).toBeGreaterThan(1)
    await expect(scale).not.toHaveText(cruising)
})
