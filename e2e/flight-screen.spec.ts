import { CUP_SAMPLE } from '../fixtures/aero'
import { expectReadable } from './support/readable'
import { upload } from './support/book'
import { type Locator, expect, test } from '@playwright/test'
import {
    button,
    goBack,
    numberIn,
    openSetting,
    openTab,
    pick,
    setReplaySpeed,
    startReplay,
} from './support/app'

const FIELDS = [
    'vario-value',
    'altitude',
    'speed',
    'heading',
    'wind',
    'open-distance',
    'three-tp-distance',
    'triangle-distance',
    'required-glide',
]
const OVER_THE_DEMO =
    'AC D\nAN Cumberland terminal area, sector 4 north\nAL GND\nAH FL195\nV X=36:30:00 N 084:15:00 W\nDC 10\n'

test('a new user sees dashes and the demo, and then every field and button, from a small phone to a tablet', async ({
    page,
}) => {
    await page.goto('/')
    for (const field of FIELDS)
        await expect(page.getByTestId(field)).toHaveText('–')
    await button(page, 'Try the demo').click()
    await expect(button(page, 'Stop logging')).toBeVisible({ timeout: 60_000 })
    await expectReadable(page, FIELDS)
})

test('every field stays readable under a banner, with a target, in feet and knots', async ({
    page,
}) => {
    await page.goto('/setup/import')
    await pick(
        page,
        () => button(page, 'Import files').click(),
        upload('area.txt', Buffer.from(OVER_THE_DEMO)),
        upload('task.cup', Buffer.from(CUP_SAMPLE)),
    )
    await expect(page.getByText(/^Imported .*:/)).toHaveCount(2)
    await goBack(page)
    await openSetting(page, 'Waypoints and routes')
    await page.getByRole('radio', { name: 'Valley run' }).click()
    await openSetting(page, 'Units')
    for (const [kind, unit] of [
        ['Climb', 'kt'],
        ['Altitude', 'ft'],
        ['Speed', 'kt'],
        ['Distance', 'nm'],
    ])
        await page
            .getByRole('radiogroup', { name: kind })
            .getByRole('radio', { name: unit, exact: true })
            .click()
    await startReplay(page, 30)
    await expect(page.getByTestId('wind-fullCircle')).toBeVisible({
        timeout: 60_000,
    })
    await setReplaySpeed(page, 1)
    await page.getByTestId('required-glide').click()
    await button(page, /Far meadow/).click()

    await expect(page.getByText(/^Inside /)).toBeVisible()
    await expectReadable(page, FIELDS)
})

test('a dialog stays open when the phone is turned', async ({ page }) => {
    await page.goto('/')
    await button(page, /^Open/).click()
    await page.setViewportSize({ width: 844, height: 390 })
    await expect
        .poll(async () => (await page.getByTestId('altitude').boundingBox())?.x)
        .toBeGreaterThan(400)
    await expect(page.getByRole('dialog')).toContainText('XContest score')
})

test('a message covers neither an instrument nor the test slider', async ({
    page,
}) => {
    const boxOf = async (part: Locator) => (await part.boundingBox())!
    const message = page.getByText(/^Live track on\./)
    await page.goto('/')
    await button(page, 'Live track off').click()
    expect((await boxOf(message)).y).toBeLessThan(56)

    await page.goto('/settings/sound')
    await page.getByRole('textbox', { name: 'Lift', exact: true }).fill('0.3')
    await button(page, 'Save').click()
    const saved = await boxOf(page.getByText(/^Saved as/))
    const slider = await boxOf(
        page.getByRole('slider', { name: 'Test climb rate' }),
    )
    expect(saved.y + saved.height).toBeLessThan(slider.y)
})

test('About holds the credits and licences of the bundled data in full', async ({
    page,
}) => {
    await page.goto('/settings/about')
    for (const [row, words] of [
        [/^Terrain/, 'Norway terrain data © Kartverket'],
        [/^Geoid/, 'Nicolas Vanhoren'],
        [/^World imagery/, 'Jeffrey Whitaker'],
        [/^Globe/, 'CesiumJS Contributors'],
    ] as const) {
        await button(page, row).click()
        await expect(page.getByRole('dialog')).toContainText(words)
        await button(page, 'Close').click()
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
