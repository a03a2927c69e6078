import { igcOfTrack } from '../fixtures/igc-of-track'
import { LEGS_START_T, TWO_THERMALS, trackOfLegs } from '../fixtures/profiles'
import { type Page, expect, test } from '@playwright/test'
import { SLOW, readPicture, settles } from './support/globe'
import { button, goBack, pick } from './support/app'
import { flightRows, importFlights, upload } from './support/book'
import { hgtBytes, makeTile } from '../fixtures/terrain'

test.use({ viewport: { width: 320, height: 460 }, timezoneId: 'UTC' })
test.describe.configure({ timeout: 3 * SLOW.timeout })

const SITE = '<b>Hill</b>'

const openGlobe = async (page: Page) => {
    const track = trackOfLegs(TWO_THERMALS, { lat: 45.5, lon: 6.5 })
    await page.goto('/book')
    await importFlights(
        page,
        upload('flight.igc', igcOfTrack(track, LEGS_START_T, SITE)),
    )
    await flightRows(page).click()
    await button(page, '3D globe').click()
}

const look = async (page: Page) => {
    await settles(page.frameLocator('iframe'))
    await expect(page.getByText('Raising the terrain…')).toBeHidden()
    return readPicture(page, await page.locator('iframe').screenshot())
}

test('a flight opens on the globe, gains relief from an imported tile, plays, and outlives its page', async ({
    page,
}) => {
    const pageLoads: string[] = []
    page.on(
        'request',
        request =>
            /globe\/page/.test(request.url()) && pageLoads.push(request.url()),
    )
    await openGlobe(page)
    await expect(
        page.getByRole('heading', { name: SITE }).filter({ visible: true }),
    ).toBeVisible()

    const notice = button(page, /^Coarse terrain under this flight.*N45E006/)
    await notice.click()
    const hills = makeTile(
        'N45E006',
        (x, y) => 500 + 250 * Math.sin(x / 4) * Math.cos(y / 3),
    )
    await pick(
        page,
        () => button(page, 'Import tiles').click(),
        upload('N45E006.hgt', Buffer.from(hgtBytes(hills))),
    )
    await expect(page.getByText('Imported N45E006')).toBeVisible(SLOW)
    await goBack(page)
    await expect(notice).toBeHidden()
    const whole = await look(page)
    expect(whole.shading).toBeGreaterThan(50)
    expect(whole.glide).toBeGreaterThan(150)
    expect(whole.climb).toBeGreaterThan(10)

    // Halfway up the first thermal, the later and stronger one is not drawn yet.
    const readout = page.getByTestId('cursor-readout').filter({ visible: true })
    const scrubber = page.getByRole('slider', { name: 'Time in the flight' })
    await scrubber.fill('220')
    await expect(readout).toContainText(/12:03:4\d.*\+2\.0/)
    await expect
        .poll(async () => (await look(page)).glide, SLOW)
        .toBeLessThan(whole.glide / 2)

    const loads = pageLoads.length
    await page
        .frameLocator('iframe')
        .locator('canvas')
        .evaluate((canvas: HTMLCanvasElement) =>
            canvas
                .getContext('webgl2')!
                .getExtension('WEBGL_lose_context')!
                .loseContext(),
        )
    await expect.poll(() => pageLoads.length, SLOW).toBe(loads + 1)
    expect((await look(page)).glide).toBeLessThan(whole.glide / 2)
    await expect(scrubber).toHaveValue('220')

    await button(page, 'Speed 30×').click()
    await button(page, 'Speed 100×').click()
    await button(page, 'Play').click()
    await expect(scrubber).toHaveValue(
        (await scrubber.getAttribute('max'))!,
        SLOW,
    )
    await expect(button(page, 'Play')).toBeVisible()

    await page.getByRole('radio', { name: 'Follow' }).click()
    // The camera looks at the pilot, who has landed.
    await expect(async () => {
        const view = (await page.locator('iframe').boundingBox())!
        const label = (await page
            .frameLocator('iframe')
            .getByText('Landing')
            .boundingBox())!
        expect(
            Math.abs(label.x + label.width / 2 - view.width / 2),
        ).toBeLessThan(25)
    }).toPass({ timeout: 40_000 })
})

test('without WebGL the globe says why, and what else shows the flight', async ({
    page,
}) => {
    await page.addInitScript(() => {
        if (window !== top) HTMLCanvasElement.prototype.getContext = () => null
    })
    await openGlobe(page)
    await expect(
        page.getByRole('alert').filter({ visible: true }),
    ).toContainText(/WebGL 2.*KML/, SLOW)
})
