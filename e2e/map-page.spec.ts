import { expectReadable } from './support/readable'
import { upload } from './support/book'
import { type Page, expect, test } from '@playwright/test'
import {
    button,
    goBack,
    numbersIn,
    openSetting,
    pick,
    startReplay,
    turnOf,
} from './support/app'

/** Ten minutes near 45.5° N 6.5° E. `at` gives each second's metres east, north and up. */
const flight = (at: (s: number) => number[]) => {
    const pad = (value: number, width: number) =>
        String(Math.round(value)).padStart(width, '0')
    const fixes = Array.from({ length: 600 }, (_, s) => {
        const [east, north, up] = at(s)
        return `B12${pad(Math.floor(s / 60), 2)}${pad(s % 60, 2)}45${pad(30_000 + north * 0.5396, 5)}N006${pad(30_000 + east * 0.7698, 5)}EA${pad(up, 5)}${pad(up, 5)}`
    })
    return upload(
        'flight.igc',
        Buffer.from(
            ['AXXX001', 'HFDTE010726', 'HFALGALTGPS:GEO', ...fixes].join(
                '\r\n',
            ),
        ),
    )
}
const glideEast = () => flight(s => [10 * s, 0, 3600 - s])

const importTexts = async (page: Page, texts: Record<string, string>) => {
    await page.goto('/setup/import')
    const files = Object.entries(texts).map(([name, text]) =>
        upload(name, Buffer.from(text)),
    )
    await pick(page, () => button(page, 'Import files').click(), ...files)
    await expect(page.getByText(/^Imported .*:/)).toHaveCount(files.length)
    await page.goto('/')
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

const zone = (kind: string, name: string, west: string) =>
    `AC ${kind}\nAN ${name}\nAL GND\nAH FL195\nDP 45:20:00 N ${west} E\nDP 45:40:00 N ${west} E\nDP 45:40:00 N 006:50:00 E\nDP 45:20:00 N 006:50:00 E\n`

test('on a small phone a cable takes the top from a standing airspace, which it names', async ({
    page,
}) => {
    await page.setViewportSize({ width: 360, height: 640 })
    await importTexts(page, {
        'big.txt': zone('E', 'Big', '006:10:00'),
        'cable.csv':
            'id,lat,lon,heightAglM,type,topMslM\nC1,45.5,6.508,,cable,3600\n',
    })
    await startReplay(page, 3, glideEast())
    const banner = page.getByRole('alert')
    await expect(banner).toContainText(/^.?Cable \d+ m ahead.*Also: Inside/)
    expect((await banner.boundingBox())!.height).toBeLessThan(64)
})

test('a thermal’s close-up widens to show the airspace that is near', async ({
    page,
}) => {
    await importTexts(page, { 'near.txt': zone('D', 'Valley', '006:30:06') })
    const turn = (s: number) => (Math.PI * s) / 10
    await startReplay(
        page,
        10,
        flight(s => [35 * Math.sin(turn(s)), 35 * Math.cos(turn(s)), 3000 + s]),
    )
    await button(page, 'Full-screen map').click()
    await expect(button(page, 'Show the wider map')).toBeVisible()
    await expect(page.getByTestId('danger-pointer')).toBeVisible()
    const scale = page.getByTestId('map-scale')
    await expect(scale).toHaveText('50 m')

    await button(page, 'Acknowledge').click()
    await expect(scale).toHaveText('20 m')
    await button(page, 'Show the wider map').click()
    await expect(scale).toHaveText('1 km')
})
