import { igcOfTrack } from '../fixtures/igc-of-track'
import { LEGS_START_T, TWO_THERMALS, trackOfLegs } from '../fixtures/profiles'
import { SLOW, settles } from './support/globe'
import { button, goBack, openSetting, openTab, pick } from './support/app'
import {
    download,
    flightRows,
    importFlights,
    openPage,
    upload,
} from './support/book'
import { expect, test } from '@playwright/test'

test.use({ timezoneId: 'Europe/Zurich', viewport: { width: 360, height: 640 } })

const flight = (
    name: string,
    startT: number,
    pilot = 'Test pilot',
    at = { lat: 46, lon: 8 },
) =>
    upload(
        `${name}.igc`,
        Buffer.from(
            String(
                igcOfTrack(trackOfLegs(TWO_THERMALS, at), startT, 'Hill'),
            ).replace('Test pilot', pilot),
        ),
    )

test('two logs are one flight, at its local time, which can be edited, parted and shared', async ({
    page,
}) => {
    const whole = flight('whole', Date.parse('2023-10-01T23:24Z'), 'A\x01&#%', {
        lat: 4.4,
        lon: -76.2,
    })
    const cut = upload('cut.igc', whole.buffer.subarray(0, 20_000))
    await page.goto('/book')
    expect(await importFlights(page, cut, whole)).toMatch(
        /1 flight imported[^]*1 log joined/,
    )
    await expect(flightRows(page)).toHaveText([
        /Sun 1 Oct, 18:24 UTC−5.*17 min.*2 logs/,
    ])

    await flightRows(page).click()
    await expect(page.getByTestId('cursor-readout')).toContainText('18:24:')
    await openPage(page, 'Stats')
    await button(page, /^Hill/).click()
    await page.getByRole('textbox', { name: 'Site' }).fill(`=Pico "d'Or" <b>`)
    await page.getByRole('textbox', { name: 'Glider' }).fill('Iota')
    await button(page, 'Save').click()
    await expect(button(page, /^Iota/)).toBeVisible()

    await button(page, 'Export and share').click()
    await button(page, /^Share a picture/).click()
    const png = await download(page, /^Share$/)
    expect(png.name).toBe('flight-2023-10-01-1824.png')
    expect([16, 20].map(at => png.buffer.readUInt32BE(at))).toEqual([
        1080, 1350,
    ])
    // A blank picture packs to a fraction of this.
    expect(png.buffer.length).toBeGreaterThan(50_000)

    await button(page, /^cut\.igc/).click()
    expect(
        (await download(page, /^Export IGC/)).buffer.equals(cut.buffer),
    ).toBe(true)
    await button(page, /^cut\.igc/).click()
    await button(page, /^Make it a flight of its own/).click()
    await goBack(page)
    await expect(flightRows(page)).toHaveCount(2)

    await openPage(page, 'Totals')
    await expect(page.getByText(/^Iota2 flights/)).toBeVisible()
    await expect(page.getByText('October 2023 to September 2024')).toBeVisible()
    await button(page, 'Import and export').click()
    expect(String((await download(page, /^Export as CSV/)).buffer)).toContain(
        `,-5,"'=Pico ""d'Or"" <b>",Iota,`,
    )
})

test('a log with a wrong clock can be joined by hand', async ({ page }) => {
    await page.goto('/book')
    expect(
        await importFlights(
            page,
            flight('right', LEGS_START_T),
            flight('late', LEGS_START_T + 18_000),
        ),
    ).toMatch(/2 flights imported/)
    await flightRows(page).first().click()
    await openPage(page, 'Stats')
    await button(page, /^Join$/).click()
    await expect(
        page.getByText('2 logs').filter({ visible: true }),
    ).toBeVisible()
    await goBack(page)
    await expect(flightRows(page)).toHaveText([/2 logs/])
})

test('the airspace check names what was entered, and marks it on map and graph', async ({
    page,
}) => {
    await page.goto('/book')
    await importFlights(page, flight('mine', LEGS_START_T))
    await flightRows(page).click()
    await openPage(page, 'Airspace')
    await expect(page.getByText(/^Not checked/)).toBeVisible()

    await button(page, 'Import airspace').click()
    const zone =
        'AC D\nAN Upper TMA\nAL 1400m MSL\nAH FL195\nV X=46:00:00 N 008:03:00 E\nDC 5\n'
    await pick(
        page,
        () =>
            button(page, /^Import/)
                .first()
                .click(),
        upload('zone.txt', Buffer.from(zone)),
    )
    await expect(page.getByText(/1 airspace/).first()).toBeVisible()
    await goBack(page)
    await expect(page.getByText(/files that are imported now/)).toBeVisible()
    await expect(page.getByTestId('encounter')).toHaveText([
        /Upper TMA.*Entered.*Up to 5\d m above its floor.*12:1/s,
    ])

    await page.getByTestId('encounter').last().click()
    await expect(page.getByTestId('cursor-readout')).toContainText('12:13:4')
    await expect(page.getByTestId('airspace-band')).toBeVisible()
    await expect(
        page.getByTestId('map').getByText('Upper TMA').last(),
    ).toBeVisible()
})

test("a friend's flight stays out of the totals, and is flown again beside the pilot's", async ({
    page,
}) => {
    await page.goto('/')
    await openSetting(page, 'Pilot')
    await page.getByLabel('Pilot name').fill('Anna Muster')
    await button(page, 'Save').click()
    await openTab(page, 'Flight book')
    expect(
        await importFlights(
            page,
            flight('anna', LEGS_START_T, 'A. Muster'),
            flight('ben', LEGS_START_T + 300_000, 'Ben Beispiel'),
        ),
    ).toMatch(/Other pilots'.*1 flight/)
    await expect(page.getByText('1 flight · 17 min')).toBeVisible()

    await button(page, 'Fly again together').click()
    await page.getByRole('checkbox').last().click()
    await page.getByRole('checkbox').first().click()
    await button(page, 'Fly 2 together').click()
    await settles(page.frameLocator('iframe'))
    await expect(page.frameLocator('iframe').getByText('Ben')).toBeVisible(SLOW)

    await openPage(page, 'Map')
    const scrubber = page.getByRole('slider', { name: 'Time in the flight' })
    await scrubber.fill('220')
    await expect(
        button(page, /^Follow Muster: 10\d\d m, \+2\.0 m\/s/),
    ).toBeVisible()
    await expect(button(page, /^Follow Ben.*Waiting/)).toBeVisible()
    await button(page, /^By the clock, 12:03:4/).click()
    await expect(button(page, /^From take-off, \+0:03:40/)).toBeVisible()
    await expect(
        button(page, /^Follow Ben: 10\d\d m, \+2\.0 m\/s/),
    ).toBeVisible()
    await button(page, 'Play').click()
    await expect
        .poll(async () => Number(await scrubber.inputValue()))
        .toBeGreaterThan(240)
    await button(page, 'Pause').click()

    await openPage(page, 'Graphs')
    await page
        .getByRole('slider', { name: /graphs/ })
        .click({ position: { x: 44 + 306 * 0.7, y: 40 } })
    await expect(button(page, /^Follow Ben.*\+3\.0/)).toBeVisible()
    await openPage(page, 'Table')
    await expect(
        page.getByLabel('Mean climb, m/s: Muster +2.5, Ben +2.5'),
    ).toBeVisible()
})
