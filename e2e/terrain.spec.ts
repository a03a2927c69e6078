import { VOID } from '../src/engine/terrain/block'
import { gzipSync } from 'node:zlib'
import { type Page, expect, test } from '@playwright/test'
import {
    button,
    goBack,
    numberIn,
    openSetting,
    openTab,
    pick,
    startReplay,
} from './support/app'
import { flightRows, importFlights } from './support/book'
import { hgtBytes, makeTile } from '../fixtures/terrain'

const upload = (name: string, bytes: Uint8Array) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
})

/** A plain at 500 m with one thin wall of 1,900 m, along 45.55° N. */
const walledPlain = () =>
    upload(
        'N45E006.hgt.gz',
        gzipSync(
            hgtBytes(
                makeTile('N45E006', (column, row) =>
                    row === 540 ? 1900 : 500 + (column % 2),
                ),
            ),
        ),
    )

/** Twenty minutes north from 45.5° N at 10 m/s, sinking 1 m/s from 2,000 m. */
const glideNorth = (lon = '00630000') => {
    const pad = (value: number, width: number) =>
        String(Math.round(value)).padStart(width, '0')
    const fixes = Array.from({ length: 1200 }, (_, s) => {
        const height = pad(2000 - s, 5)
        return `B12${pad(Math.floor(s / 60), 2)}${pad(s % 60, 2)}45${pad(30_000 + s * 5.396, 5)}N${lon}EA${height}${height}`
    })
    return upload(
        'north.igc',
        Buffer.from(
            ['AXXX001', 'HFDTE010726', 'HFALGALTGPS:GEO', ...fixes].join(
                '\r\n',
            ),
        ),
    )
}

const show = (page: Page, view: string) =>
    page.getByRole('radio', { name: view, exact: true }).click()

const tapMap = async (page: Page, down: number) => {
    const map = page.getByTestId('map').filter({ visible: true })
    const { width, height } = (await map.boundingBox())!
    // The map is 20 km wide.
    await map.click({
        position: { x: width / 2, y: height / 2 + (down * width) / 20 },
    })
    await button(page, 'Go here').click()
}

test('coarse terrain leads to the import, and the tile turns a guess into a verdict', async ({
    page,
}) => {
    await page.goto('/')
    await startReplay(page, 1, glideNorth())
    await button(page, 'Terrain').click()
    await expect(page.getByTestId('terrain-height')).toContainText('≈')
    await show(page, 'Map')
    await tapMap(page, 3)
    await expect(button(page, /^Target: Unchecked for ridges/)).toBeVisible()

    await button(page, /^Only coarse terrain.*N45E006/).click()
    await expect(page.getByText('Under your position')).toBeVisible()
    await pick(
        page,
        () => button(page, 'Import tiles').click(),
        walledPlain(),
        upload('N46E006.hgt', new Uint8Array(99)),
    )
    await expect(page.getByText('Imported N45E006')).toBeVisible()
    await expect(
        page.getByText(/Not imported. N46E006.hgt: it holds 99 bytes/),
    ).toBeVisible()
    await goBack(page)

    await expect(button(page, /^Target: Clear/)).toBeVisible()
    await expect(button(page, /^Only coarse/)).toBeHidden()
    await expect
        .poll(() => numberIn(page, 'terrain-height'))
        .toBeGreaterThan(1350)
    await tapMap(page, -7)
    await expect(
        button(page, /^Target: Ridge in the way at [45]\.\d km/),
    ).toBeVisible()
    await show(page, 'Profile')
    await expect(page.getByTestId('terrain-profile')).toContainText(
        /Ridge −\d+ m/,
    )
    await show(page, 'Ahead')
    await expect(
        page.getByTestId('terrain-ahead').locator('image').last(),
    ).toHaveAttribute('href', /^data:image\/png/)
    await expect(page.getByTestId('terrain-touchdown')).toHaveText(
        /^[45]\.\d$/,
        { timeout: 40_000 },
    )
})

test('a new tile refreshes an open flight, and a void in it is called a gap', async ({
    page,
}) => {
    await page.goto('/')
    await openTab(page, 'Flight book')
    await importFlights(page, glideNorth())
    await flightRows(page).click()
    const rough = page.getByText('Dashed ground is a rough estimate')
    await expect(rough).toBeVisible()

    await openSetting(page, 'Terrain data')
    const holed = makeTile('N45E006', (column, row) =>
        Math.hypot(column - 720, row - 600) < 8 ? VOID : 500,
    )
    await pick(
        page,
        () => button(page, 'Import tiles').click(),
        upload('N45E006.hgt.gz', gzipSync(hgtBytes(holed))),
    )
    await expect(page.getByText('Imported N45E006')).toBeVisible()
    await goBack(page)
    await openTab(page, 'Flight book')
    await expect(page.getByTestId('cursor-readout')).toContainText('1500AGL')
    await expect(rough).toBeHidden()

    await startReplay(page, 1, glideNorth('00636000'))
    await expect(page.getByText('tile has gap')).toBeVisible()
})

test('a tile outlives a restart, and can be removed', async ({ page }) => {
    await page.goto('/setup/terrain')
    await pick(page, () => button(page, 'Import tiles').click(), walledPlain())
    await expect(page.getByText('Imported N45E006')).toBeVisible()
    await page.reload()
    await button(page, 'Remove N45E006').click()
    await button(page, 'Remove').click()
    await expect(page.getByText('N45E006 removed')).toBeVisible()
    await expect(button(page, 'Remove N45E006')).toBeHidden()
})

test('the demo flight has surveyed ground with nothing imported', async ({
    page,
}) => {
    await page.goto('/')
    await startReplay(page, 1)
    await button(page, 'Terrain').click()
    await expect(page.getByTestId('terrain-height')).toHaveText(/^−?\d\d?$/)
    await expect(button(page, /^Only coarse/)).toBeHidden()
})

test('a wing preset fills the form, and a wrong figure is named', async ({
    page,
}) => {
    await page.goto('/')
    await openSetting(page, 'Wing')
    await show(page, 'Hang glider')
    const ratio = page.getByLabel('Glide ratio')
    await expect(ratio).toHaveValue('11')
    await ratio.fill('80')
    await button(page, 'Save').click()
    await expect(
        page.getByText('Glide ratio must be between 3 and 25'),
    ).toBeVisible()
    await ratio.fill('12,5')
    await button(page, 'Save').click()
    await expect(ratio).toBeHidden()
    await page.goto('/settings/wing')
    await expect(ratio).toHaveValue('12.5')
    await expect(page.getByLabel('Trim speed')).toHaveValue('45')
})

test('a landing site is a target, with airspace in its profile and alerts in view', async ({
    page,
}) => {
    const box = (name: string, floor: string, south: string, north: string) =>
        `AC D\nAN ${name}\nAL ${floor}\nAH FL195\nDP ${south} N 006:29:00 E\nDP ${north} N 006:29:00 E\nDP ${north} N 006:31:00 E\nDP ${south} N 006:31:00 E\n`
    const airspace =
        box('Here', 'GND', '45:29:50', '45:30:40') +
        box('Overhead', '8000ft AMSL', '45:31:00', '45:33:00')
    await page.goto('/setup/import')
    await pick(
        page,
        () => button(page, 'Import files').click(),
        upload('zones.txt', Buffer.from(airspace)),
    )
    await expect(page.getByText(/^Imported .*:/)).toBeVisible()
    await page.goto('/setup/site')
    for (const [label, text] of Object.entries({
        Name: 'Meadow',
        Latitude: '45.554',
        Longitude: '6.5',
        Elevation: '600',
    }))
        await page.getByLabel(label, { exact: true }).fill(text)
    await show(page, 'Landing')
    await button(page, 'Save').click()
    await expect(page.getByLabel('Latitude')).toBeHidden()

    await startReplay(page, 1, glideNorth())
    await button(page, 'Terrain').click()
    await expect(
        page.getByRole('alert').filter({ hasText: 'Here', visible: true }),
    ).toBeVisible()
    await button(page, /^Target: Where can I land/).click()
    await button(page, /^Meadow/).click()
    await show(page, 'Profile')
    await expect(page.getByTestId('terrain-profile')).toContainText('Overhead')
    // The terrain is coarse, but the site's elevation is known.
    await expect(button(page, /^Target: Unchecked for ridges/)).toBeVisible()
    expect(await numberIn(page, 'terrain-arrival')).toBeCloseTo(650, -2)
})

test('a landing of a waypoint file can be the zero of QFE', async ({
    page,
}) => {
    await page.goto('/setup/import')
    await pick(
        page,
        () => button(page, 'Import files').click(),
        upload(
            'fields.cup',
            Buffer.from(
                'name,code,country,lat,lon,elev,style\n"Meadow",,FR,4533.000N,00630.000E,600m,21\n',
            ),
        ),
    )
    await expect(page.getByText(/^Imported .*:/)).toBeVisible()
    await page.goto('/')
    await startReplay(page, 1, glideNorth())
    await openSetting(page, 'Altimeter')
    await show(page, 'QFE')
    await button(page, /^Meadow Landing/).click()
    await expect(page.getByTestId('altimeter')).toHaveText(/^1[34]\d\d m$/)
    await button(page, 'I am at a site').click()
    await expect(button(page, /^Meadow/)).toHaveCount(1)
})
