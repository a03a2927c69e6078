import {
    button,
    goBack,
    numberIn,
    openSetting,
    openTab,
    pick,
    startReplay,
} from './support/app'
import { expect, test } from '@playwright/test'

const SIZES = [
    [360, 640],
    [640, 360],
    [390, 844],
    [844, 390],
    [820, 1180],
    [1180, 820],
]
const FIELDS = ['vario-value', 'altitude', 'speed', 'heading', 'wind']

test('the flight screen shows every field and button, with no scrolling, from a small phone to a tablet', async ({
    page,
}) => {
    await page.goto('/')
    for (const field of FIELDS)
        await expect(page.getByTestId(field)).toHaveText('–')
    await startReplay(page, 30)
    await expect(button(page, 'Stop logging')).toBeVisible()

    for (const [width, height] of SIZES) {
        await page.setViewportSize({ width, height })
        for (const field of FIELDS)
            await expect(page.getByTestId(field)).toBeInViewport({ ratio: 1 })
        await expect(async () => {
            const boxes = await page.getByRole('button').evaluateAll(buttons =>
                buttons.map(each => ({
                    name: each.ariaLabel,
                    ...each.getBoundingClientRect().toJSON(),
                })),
            )
            expect(boxes.length).toBeGreaterThanOrEqual(9)
            expect(
                boxes.filter(
                    box =>
                        Math.min(box.width, box.height) < 55.5 ||
                        box.bottom > height ||
                        box.right > width,
                ),
            ).toEqual([])
        }).toPass({ timeout: 10_000 })
    }
})

test('a file that is not a flight gets a message, and changes nothing', async ({
    page,
}) => {
    await page.goto('/fly/replay')
    await pick(page, () => button(page, 'Pick an IGC file').click(), {
        name: 'list.igc',
        mimeType: 'text/plain',
        buffer: Buffer.from('Bread\nApples\n'),
    })
    await expect(page.getByRole('alert')).toContainText(/not a flight/i)
    await goBack(page)
    await expect(button(page, /^Replay of/)).toBeHidden()
    await openTab(page, 'Flight book')
    await expect(page.getByText('No flights yet')).toBeVisible()
})

test('backup mode shows vario and altitude alone, and only a long hold leaves it', async ({
    page,
}) => {
    await page.goto('/')
    await startReplay(page, 10)
    await button(page, 'More').click()
    await button(page, /^Backup mode/).click()
    await expect(
        page.getByRole('group', { name: /^Altitude 1\d{3} m/ }),
    ).toBeVisible()
    await expect(page.getByRole('button')).toHaveCount(1)

    await button(page, 'Hold to unlock').click()
    await page.goBack()
    await expect(button(page, 'Hold to unlock')).toBeVisible()
    await button(page, 'Hold to unlock').click({ delay: 3000 })
    await expect(button(page, 'Terrain')).toBeVisible()
})

test('theme, units and pilot name survive a reload, and the units reach the flight screen', async ({
    page,
}) => {
    await page.goto('/settings')
    await page.getByRole('radio', { name: 'Dark' }).click()
    await openSetting(page, 'Pilot')
    await page.getByLabel('Pilot name').fill('Test Pilot')
    await goBack(page)
    await button(page, 'Keep editing').click()
    await button(page, 'Save').click()
    await openSetting(page, 'Units')
    await page.getByRole('radio', { name: 'ft', exact: true }).click()

    await page.goto('/settings')
    await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked()
    await expect(page.getByText('Test Pilot')).toBeVisible()
    await startReplay(page, 1)
    // The demo's launch is at 1066 m.
    await expect
        .poll(async () => Math.abs((await numberIn(page, 'altitude')) - 3497))
        .toBeLessThan(60)
})

test('feedback opens a mail with the version and the device', async ({
    page,
}) => {
    await page.addInitScript(() => {
        window.open = url => void (document.title = String(url))
    })
    await page.goto('/settings')
    await button(page, /^Send feedback/).click()
    expect(decodeURIComponent(await page.title())).toMatch(
        /^mailto:.*App version: \d+\.\d+\.\d+\s+Device: .*Chrome/s,
    )
})

test('the vario can be switched off and on', async ({ page }) => {
    await page.goto('/')
    await button(page, 'More').click()
    await button(page, /^Switch off/).click()
    await button(page, 'Switch on').click()
    await expect(page.getByTestId('vario-value')).toBeVisible()
})
