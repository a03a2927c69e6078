import { upload } from './support/book'
import { type Page, expect, test } from '@playwright/test'
import { SHORT_FLIGHT, glide, simulatedIgc, stand } from '../fixtures/logs'
import { button, openTab, replayEnds, startReplay } from './support/app'

const igc = (...phases: Parameters<typeof simulatedIgc>[0]) =>
    upload('flight.igc', Buffer.from(simulatedIgc(phases)))

const openMenu = (page: Page) => button(page, 'More').click()

const setBattery = (page: Page, level: number) =>
    page.evaluate(level => {
        Object.assign(navigator, {
            getBattery: async () => ({ level, charging: false }),
        })
    }, level)

test('the landing card sends the position, saves a site and opens the flight, and covers no vario', async ({
    page,
}) => {
    await page.addInitScript(() => {
        navigator.share = async data =>
            void Object.assign(window, { sent: data?.text })
    })
    await page.setViewportSize({ width: 360, height: 640 })
    await page.goto('/')
    await startReplay(page, 100, igc(...SHORT_FLIGHT, stand(200)))
    await replayEnds(page)
    const card = page.getByTestId('landing-card')
    await expect(card).toContainText(
        /Landed · \d+ min.* km · [\d.]+ pts XContest/,
    )
    await expect(page.getByTestId('vario-value')).toBeInViewport()

    const [, lat, lon] = /([\d.]+)° N, ([\d.]+)° E/.exec(
        await card.innerText(),
    )!
    await button(page, 'Send my position').click()
    expect(await page.evaluate('sent')).toMatch(
        new RegExp(
            `^Replay, not a real position: ${lat}° N[^]*\\ngeo:${lat},${lon}$`,
        ),
    )

    await button(page, 'Save site').click()
    await button(page, /^The landing/).click()
    expect(Number(await page.getByLabel('Latitude').inputValue())).toBe(
        Number(lat),
    )
    await expect(page.getByRole('radio', { name: 'Landing' })).toBeChecked()
    await page.getByLabel('Name', { exact: true }).fill('Meadow')
    await button(page, 'Save').click()

    await button(page, /Open the flight$/).click()
    await expect(page).toHaveURL(/book\/replay-/)
    await openTab(page, 'Fly')
    await button(page, 'Close the landing card').click()
    await expect(card).toBeHidden()
})

test('locked, it shows its signs of life and every warning, and only a hold clears a banner', async ({
    page,
}) => {
    await page.goto('/')
    await startReplay(page, 10, igc(glide(1500)))
    await page.setViewportSize({ width: 640, height: 360 })
    await button(page, 'My position').click()
    await expect(page.getByTestId('position')).toContainText(/^\d+\.\d{5}° N/)
    await button(page, 'Close').click()
    await page.setViewportSize({ width: 390, height: 844 })
    await button(page, 'Mute').click()
    await openMenu(page)
    await button(page, /^Backup mode/).click()
    await setBattery(page, 0.08)
    await expect(page.getByTestId('life-line')).toHaveText(
        /Logging 0:\d\d.*GNSS ok.*Battery 8 %/,
    )
    await expect(page.getByText('Muted')).toBeVisible()

    const dismiss = button(page, 'Hold to Dismiss')
    await dismiss.click()
    await page.waitForTimeout(500)
    await dismiss.click({ delay: 2600 })
    await expect(dismiss).toBeHidden()
    await button(page, 'Hold to unlock').click({ delay: 2600 })
    await expect(page.getByText('Map off, to spare the battery')).toBeVisible()
    await button(page, 'Show it').click()
    await expect(page.getByTestId('map')).toBeVisible()
    await button(page, 'Full-screen map').click()
    await expect(button(page, 'Back to the vario')).toBeVisible()
    await button(page, 'My position').click()
    await expect(button(page, 'Send my position')).toBeVisible()
})
