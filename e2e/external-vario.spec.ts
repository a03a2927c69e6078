import { connectStandIn } from './support/stand-in'
import { slide } from './support/controls'
import { button, numberIn, openTab } from './support/app'
import { expect, test } from '@playwright/test'
import { listen, tapAudio } from './support/audio'

test('acceptance check 11: the vario follows a stand-in device, and "Device lost" appears 5 s after it stops', async ({
    page,
}) => {
    await tapAudio(page)
    await page.goto('/')
    await connectStandIn(page)
    await slide(page, 'Stand-in climb rate', 2)
    await expect(page.getByTestId('last-line')).toHaveText(
        /^\$LK8EX1,\d+,99999,200,/,
    )

    await openTab(page, 'Fly')
    await expect.poll(() => numberIn(page, 'vario-value')).toBe(2)
    const { beeps } = await listen(page, 1.5)
    expect(beeps.some(beep => Math.abs(beep.freqHz - 830) < 15)).toBe(true)
    await button(page, 'Mute').click()
    await listen(page, 0.6)
    expect((await listen(page, 1)).peak).toBeLessThan(0.01)

    await openTab(page, 'Settings')
    const sending = page.getByRole('switch', { name: 'Send LK8EX1 lines' })
    const stoppedMs = Date.now()
    await sending.click()
    await openTab(page, 'Fly')
    const banner = page.getByText('Device lost: using')
    await expect(banner).toBeVisible()
    expect(Date.now() - stoppedMs).toBeGreaterThan(4800)
    await expect.poll(() => numberIn(page, 'vario-value')).toBeNaN()

    await openTab(page, 'Settings')
    await sending.click()
    await openTab(page, 'Fly')
    await expect(banner).toBeHidden()
    await expect.poll(() => numberIn(page, 'vario-value')).toBe(2)
})
