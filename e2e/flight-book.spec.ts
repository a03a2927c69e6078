import { igcOfTrack } from '../fixtures/igc-of-track'
import {
    EMPTY_BOOK,
    download,
    exportFlight,
    flightRows,
    importFlights,
    openPage,
    upload,
} from './support/book'
import { type Page, expect, test } from '@playwright/test'
import { TWO_THERMALS, trackOfLegs } from '../fixtures/profiles'
import { button, goBack, openTab, pick, startReplay } from './support/app'

test.use({ timezoneId: 'Europe/Zurich' })

const track = trackOfLegs(TWO_THERMALS, undefined, 4)
const flightAt = (site: string, day: string) =>
    upload(`${site}.igc`, igcOfTrack(track, Date.parse(`${day}T10:00Z`), site))
const FIESCH = flightAt('Fiesch', '2024-06-01')
const NIESEN = flightAt('Niesen', '2024-05-12')

const openFiesch = async (page: Page) => {
    await page.goto('/book')
    await importFlights(page, FIESCH)
    await flightRows(page).click()
    await expect(page.getByTestId('cursor-readout')).toContainText('12:00:')
}

test('imports, groups, searches and totals flights, and refuses what is no flight', async ({
    page,
}) => {
    await page.goto('/book')
    const letter = upload('letter.igc', Buffer.from('Dear pilot'))
    expect(await importFlights(page, letter)).toMatch(
        /Nothing imported[^]*letter\.igc/,
    )
    await expect(page.getByText(EMPTY_BOOK)).toBeVisible()

    expect(
        await importFlights(page, NIESEN, FIESCH, {
            ...FIESCH,
            name: 'copy.igc',
        }),
    ).toMatch(/2 flights imported[^]*Already in the book: 1 file/)
    await expect(flightRows(page)).toHaveText([
        /Fiesch.*Sat 1 Jun.*17 min/,
        /Niesen/,
    ])
    await expect(page.getByRole('heading', { name: /2024/ })).toHaveText([
        'June 2024',
        'May 2024',
    ])

    await page.getByPlaceholder('Search flights').fill('nies')
    await expect(flightRows(page)).toHaveText([/Niesen/])
    await page.getByPlaceholder('Search flights').fill('Bir')
    await expect(page.getByText(/No flight matches/)).toBeVisible()

    await openPage(page, 'Totals')
    await expect(page.getByLabel('Airtime: 34 min').first()).toBeVisible()
    await expect(page.getByLabel('May 0.3 hours, June 0.3 hours')).toBeVisible()
    await expect(button(page, /Climb/)).toContainText('+3.0 m/s')
})

test('ties the graphs, the map, the thermals and the wind together', async ({
    page,
}) => {
    await openFiesch(page)
    const readout = page.getByTestId('cursor-readout')
    const graphs = page.getByRole('slider')
    const { width } = (await graphs.boundingBox())!
    await graphs.click({ position: { x: 44 + (width - 54) * 0.7, y: 40 } })
    await expect(readout).toHaveText(/12:11:.*\+3\.0/)

    const map = page.getByTestId('map').filter({ visible: true })
    const box = (await map.boundingBox())!
    await map.click({ position: { x: 4, y: box.height - 4 } })
    await expect(readout).toContainText('12:00:')

    const scale = map.getByTestId('map-scale')
    const fitted = await scale.innerText()
    await button(page, 'Zoom in').click()
    await page.mouse.move(box.x + 100, box.y + 100)
    await page.mouse.wheel(0, -600)
    await expect(scale).not.toHaveText(fitted)
    await button(page, 'Show all').click()
    await expect(scale).toHaveText(fitted)

    const turnpoint = map.getByText('TP2').last()
    const before = (await turnpoint.boundingBox())!
    await page.mouse.move(box.x + 100, box.y + 200)
    await page.mouse.down()
    await page.mouse.move(box.x + 200, box.y + 200, { steps: 20 })
    await page.mouse.up()
    await expect
        .poll(async () => (await turnpoint.boundingBox())!.x - before.x)
        .toBeGreaterThan(60)

    await openPage(page, 'Wind')
    await expect(
        page
            .getByLabel(/From 1(79|80|81)°, Speed 14 km\/h, Circle full/)
            .first(),
    ).toBeVisible()

    await openPage(page, 'Climbs')
    await button(page, /Gain 600 m.*Climb \+3\.0/).click()
    await expect(readout).toContainText('12:10:20')
    await button(page, 'Whole flight').click()
    await expect(readout).toContainText('12:00:')
})

test('keeps notes, exports, deletes only when confirmed, and restores the book', async ({
    page,
}) => {
    await openFiesch(page)
    await openPage(page, 'Stats')
    await button(page, /^Add notes/).click()
    await page
        .getByLabel('Weather, decisions, lessons')
        .fill('Low save <b>at</b> the church')
    await button(page, 'Cancel').click()
    await button(page, 'Keep editing').click()
    await button(page, 'Save').click()
    await expect(button(page, /^Low save <b>at<\/b> the church/)).toBeVisible()

    expect((await exportFlight(page, 'IGC')).buffer.equals(FIESCH.buffer)).toBe(
        true,
    )
    expect((await exportFlight(page, 'KML')).buffer.toString()).toContain(
        '<when>2024-06-01T10:05:00Z</when>',
    )

    await button(page, 'Delete flight').click()
    await button(page, 'Cancel').click()
    await goBack(page)
    await button(page, 'Import and export').click()
    await button(page, /^Back up and restore/).click()
    const archive = await download(page, /^Make a backup/)
    await goBack(page)

    await flightRows(page).click()
    await button(page, 'Delete flight').click()
    await button(page, 'Delete').click()
    await expect(page.getByText(EMPTY_BOOK)).toBeVisible()

    await pick(page, () => button(page, 'Import flights').click(), archive)
    await expect(page.getByText(/^Added: 1 log/)).toBeVisible()
    await goBack(page)
    await page.getByPlaceholder('Search flights').fill('church')
    await expect(flightRows(page)).toHaveText([/Fiesch/])
})

test('folds rides away until one tap makes each a flight or deletes it', async ({
    page,
}) => {
    const cableCar = trackOfLegs([{ seconds: 400, climbMs: 2.5 }])
    const ride = (day: number) =>
        upload(
            `${day}.igc`,
            igcOfTrack(cableCar, Date.UTC(2024, 5, day), `Lift ${day}`),
        )
    await page.goto('/book')
    expect(await importFlights(page, ride(1), ride(2))).toContain(
        '2 rides imported',
    )
    await expect(button(page, /^2 rides/)).toBeVisible()
    await expect(flightRows(page)).toHaveCount(0)

    await button(page, /^2 rides/).click()
    await button(page, 'Delete').first().click()
    await button(page, 'Undo').click()
    await button(page, 'It was a flight').first().click()
    await expect(page.getByRole('heading', { name: 'June 2024' })).toBeVisible()
    await button(page, 'Delete').click()
    await expect(flightRows(page)).toHaveText([/Lift 2/])
})

test('shows the flight being logged as such, and takes Mark corrupt back', async ({
    page,
}) => {
    await page.goto('/')
    await startReplay(page, 30)
    await openTab(page, 'Flight book')
    await expect(flightRows(page)).toHaveText([
        /New flight.*[1-9]\d* min so far/,
    ])
    await flightRows(page).click()
    await expect(
        page.getByText(/min · max \d+ m/).filter({ visible: true }),
    ).toBeVisible()
    await openPage(page, 'Stats')
    await expect(page.getByLabel(/^Last fix/)).toBeVisible()
    await button(page, 'Delete flight').click()
    await expect(page.getByRole('dialog')).toContainText('logging stops')
    await button(page, 'Cancel').click()

    await button(page, 'Mark corrupt').click()
    await button(page, 'Stop logging').click()
    await button(page, 'Not corrupt').click()
    await expect(page.getByLabel(/^Landing/)).toBeVisible()
    await expect(page.getByText('Corrupt', { exact: true })).toHaveCount(0)
})
