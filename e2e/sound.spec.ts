import { readFileSync } from 'node:fs'
import { type Page, expect, test } from '@playwright/test'
import { button, openTab, pick } from './support/app'
import { field, slide } from './support/controls'
import { listen, tapAudio } from './support/audio'

/** The slider has 104 steps: 12 from −10 to −4, and then tenths up to +4. */
const testClimb = async (page: Page, climbMs: number) => {
    await slide(page, 'Test climb rate', Math.round(12 + (climbMs + 4) * 10))
    await expect(page.getByTestId('test-climb')).toContainText(
        Math.abs(climbMs).toFixed(1),
    )
}

test.beforeEach(async ({ page }) => {
    await tapAudio(page)
    await page.goto('/settings/sound')
})

test('acceptance check 3: pre-lift above lift disables Save and shows an error', async ({
    page,
}) => {
    await field(page, 'Pre-lift').fill('0,5')
    await expect(page.getByText('Pre-lift must be below lift')).toBeVisible()
    await expect(button(page, 'Save')).toBeDisabled()

    await field(page, 'Lift').fill('0.6')
    await expect(page.getByText('Pre-lift must be below lift')).toBeHidden()
    await button(page, 'Save').click()
    await expect(page.getByText('Saved as My Classic')).toBeVisible()
    await page.reload()
    await expect(page.getByRole('radio', { name: 'My Classic' })).toBeChecked()
    await expect(field(page, 'Pre-lift')).toHaveValue('0.5')
})

test('acceptance check 4: with lift at +0.3 the test slider beeps at +0.5 and is soft at +0.2', async ({
    page,
}) => {
    await field(page, 'Lift').fill('+0.3')
    await testClimb(page, 0.5)
    const lift = await listen(page, 2.5)
    const whole = lift.beeps.slice(1, -1)
    expect(whole.length).toBeGreaterThanOrEqual(2)
    expect(
        whole.some(beep => Math.abs(beep.endS - beep.startS - 0.265) < 0.02),
    ).toBe(true)
    for (const beep of whole)
        expect(Math.abs(beep.freqHz - 630)).toBeLessThan(5)
    expect(lift.roughness).toBeLessThan(0.2)

    await testClimb(page, 0.2)
    const preLift = await listen(page, 1.5)
    expect(preLift.beeps.at(-1)!.peak).toBeLessThan(0.4 * lift.peak)

    await testClimb(page, -1)
    await listen(page, 0.2)
    expect((await listen(page, 1)).peak).toBeLessThan(0.01)
})

test('the curve is edited by dragging and by numbers, and the test plays the edit until the screen is left', async ({
    page,
}) => {
    const point = page.getByTestId('curve-point-5')
    await point.hover()
    const { x, y, width, height } = (await point.boundingBox())!
    await page.mouse.down()
    await page.mouse.move(x + width / 2 + 3, y + height / 2 - 43, { steps: 5 })
    await page.mouse.up()
    await expect(page.getByText('Point 6 of 8')).toBeVisible()
    await expect(field(page, 'Climb')).toHaveValue('3')
    await expect(field(page, 'Frequency')).toHaveValue('1460')

    await field(page, 'Climb').fill('7')
    await expect(
        page.getByText('Climb must be below the next point, 6'),
    ).toBeVisible()
    await expect(button(page, 'Save')).toBeDisabled()
    await field(page, 'Climb').fill('2')
    await field(page, 'Duty').fill('100')
    await button(page, 'Add a point').click()
    await expect(field(page, 'Climb')).toHaveValue('4')

    await testClimb(page, 2)
    const { beeps } = await listen(page, 1)
    expect(Math.abs(beeps.at(-1)!.freqHz - 1460)).toBeLessThan(10)

    await page.getByRole('radio', { name: 'Mellow' }).click()
    await button(page, 'Keep editing').click()
    await expect(page.getByText('Point 7 of 9')).toBeVisible()

    await openTab(page, 'Fly')
    await listen(page, 0.6)
    expect((await listen(page, 1)).peak).toBeLessThan(0.01)
})

test('volumes are kept, and tone files go out and come back', async ({
    page,
}) => {
    await slide(page, 'General volume', 50)
    await expect(page.getByTestId('generalVol')).toHaveText('50')
    await page.getByRole('radio', { name: 'Crisp' }).click()
    await page.reload()
    await expect(page.getByTestId('generalVol')).toHaveText('50')

    for (const [format, points] of [
        ['XC Tracer', 12],
        ['SkyDrop', 41],
    ] as const) {
        const [download] = await Promise.all([
            page.waitForEvent('download'),
            button(page, new RegExp(`^Export for ${format}`)).click(),
        ])
        const file = {
            name: `${format}.txt`,
            mimeType: 'text/plain',
            buffer: readFileSync(await download.path()),
        }
        await pick(
            page,
            () => button(page, /^Import a tone file/).click(),
            file,
        )
        await expect(page.getByRole('radio', { name: format })).toBeChecked()
        await expect(
            page.getByText(new RegExp(`^Point \\d+ of ${points}$`)),
        ).toBeVisible()
    }

    const bad = {
        name: 'bad.txt',
        mimeType: 'text/plain',
        buffer: Buffer.from('tone=1,2,3'),
    }
    await pick(page, () => button(page, /^Import a tone file/).click(), bad)
    await expect(page.getByText(/Line 1: a tone has 4 values/)).toBeVisible()
    await expect(page.getByRole('radio', { name: 'SkyDrop' })).toBeChecked()

    await button(page, 'Delete profile').click()
    await button(page, 'Delete').click()
    await expect(page.getByRole('radio', { name: 'Classic' })).toBeChecked()
})

test('a save that fails says so and keeps the edits', async ({ page }) => {
    await field(page, 'Sink').fill('-3.3')
    await page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new Error('The storage is full')
        }
    })
    await button(page, 'Save').click()
    await expect(page.getByText('The storage is full')).toBeVisible()
    await expect(
        page.getByRole('radio', { name: 'Classic', exact: true }),
    ).toBeChecked()
    await expect(field(page, 'Sink')).toHaveValue('-3.3')
    await expect(button(page, 'Save')).toBeEnabled()
})
