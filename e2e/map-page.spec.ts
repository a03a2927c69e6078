import { expectReadable } from './support/readable'
import { upload } from './support/book'
import { type Page, expect, test } from '@playwright/test'
import {
    button,
    goBack,
    numbersIn,
    openSetting,
    startReplay,
    turnOf,
} from './support/app'

/** Ten minutes east along 45.5° N at 10 m/s, sinking 1 m/s from 3,600 m. */
const glideEast = () => {
    const pad = (value: number, width: number) =>
        String(Math.round(value)).padStart(width, '0')
    const fixes = Array.from({ length: 600 }, (_, s) => {
        const height = pad(3600 - s, 5)
        return `B12${pad(Math.floor(s / 60), 2)}${pad(s % 60, 2)}4530000N006${pad(30_000 + s * 7.698, 5)}EA${height}${height}`
    })
    return upload(
        'east.igc',
        Buffer.from(
            ['AXXX001', 'HFDTE010726', 'HFALGALTGPS:GEO', ...fixes].join(
                '\r\n',
            ),
        ),
    )
}

const drag = async (page: Page, [x, y]: number[], [toX, toY]: number[]) => {
    await page.mouse.move(x, y)
    await page.mouse.down()
    await page.mouse.move(toX, toY, { steps: 8 })
    await page.mouse.up()
}

test('the map page is a swipe away, turns with the track, and sets a target only when asked', async ({
    page,
}) => {
    await page.goto('/')
    await startReplay(page, 1, glideEast())
    await expect(page.getByTestId('heading')).toHaveText('090°')
    await drag(page, [320, 180], [80, 180])
    await expect(button(page, 'Back to the vario')).toBeVisible()
    expect(await page.getByTestId('map').boundingBox()).toMatchObject(
        page.viewportSize()!,
    )

    const target = page.getByRole('group', { name: /^(Waypoint|Map point)/ })
    const tap = async (x: number, y: number, answer: string) => {
        await page.mouse.click(x, y)
        await page
            .getByTestId('place-card')
            .getByRole('button', { name: answer })
            .click()
    }
    const expectTurn = (deg: number) =>
        expect
            .poll(async () =>
                Math.abs(
                    (await turnOf(target.getByTestId('turn-arrow'))) - deg,
                ),
            )
            .toBeLessThanOrEqual(10)
    await expect(page.getByTestId('map-scale')).toHaveText('1 km')
    await tap(195, 200, 'Go here')
    await expectTurn(270)
    await tap(195, 560, 'Close')
    await expectTurn(270)

    await button(page, /^North up/).click()
    await expect.poll(() => turnOf(page.getByTestId('north-arrow'))).toBe(270)
    await button(page, 'Zoom out').click()
    await expect(page.getByTestId('map-scale')).toHaveText('2 km')
    // The pilot now stands low on the map, and the track points up.
    await tap(370, 520, 'Go here')
    await expectTurn(90)

    await drag(page, [195, 300], [100, 420])
    await button(page, 'Recentre').click()
    await expectReadable(page, [
        'vario-value',
        'altitude',
        'average',
        'wind',
        'glide-ratio',
        'required-glide',
    ])
    await page.setViewportSize({ width: 390, height: 844 })
    await page.reload()
    await expect(button(page, /^Track up/)).toBeVisible()
    await button(page, 'Back to the vario').click()
    await expect(button(page, 'Terrain')).toBeVisible()
})

test('a preset and a field of the pilot’s own choice reach both pages', async ({
    page,
}) => {
    await page.goto('/')
    await openSetting(page, 'Fields')
    const beginner = page.getByRole('radio', { name: 'Beginner' })
    await beginner.click()
    await expect(beginner).toBeChecked()
    await button(page, /^Map page, field 1/).click()
    await page.getByRole('radio', { name: 'Flight level' }).click()
    await expect(beginner).not.toBeChecked()
    await goBack(page)

    await page.goto('/')
    await startReplay(page, 10, glideEast())
    await expect(page.getByTestId('flight-time')).toHaveText(/^0:0\d$/)
    const [altitudeM, overTakeoffM] = await numbersIn(
        page,
        'altitude',
        'above-takeoff',
    )
    expect(Math.abs(altitudeM - overTakeoffM - 3600)).toBeLessThan(15)
    const [ground, altitude] = await Promise.all(
        ['above-ground', 'altitude'].map(id =>
            page.getByTestId(id).locator('../..').boundingBox(),
        ),
    )
    expect(ground!.width).toBeCloseTo(altitude!.width, 0)

    await button(page, 'Full-screen map').click()
    await expect(page.getByTestId('flight-level')).toBeVisible()
    const [level, shownM] = await numbersIn(page, 'flight-level', 'altitude')
    expect(Math.abs(30.48 * level - shownM)).toBeLessThan(15)
})
