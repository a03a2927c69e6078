import { button, numberIn, numbersIn, startReplay } from './support/app'
import { expect, test } from '@playwright/test'

test('pitfall scoring: the demo flight is guided to close its FAI triangle, under named rules', async ({
    page,
}) => {
    test.setTimeout(240_000)
    await page.goto('/')
    await expect(page.getByTestId('triangle-distance')).toHaveText('–')
    await startReplay(page, 100)

    // The dialog stays open, so that no stage can pass between a tap and a look.
    await button(page, /^Open/).click()
    const dialog = page.getByRole('dialog').last()
    await expect(dialog).toContainText('XContest rules')
    await page.waitForFunction(
        () =>
            /FAI triangle in the making.*Gap.*Bearing to close\d{3}°20 % limit[\d.]+ km.*[\d.]+ km to go/.test(
                document.body.textContent ?? '',
            ),
        null,
        { timeout: 180_000 },
    )
    await expect(dialog).toContainText(/5 % limit[\d.]+ kmReached/, {
        timeout: 120_000,
    })
    await button(page, 'Close').click()

    await expect(button(page, /^FAI [\d.]+ km/).first()).toBeVisible()
    await expect
        .poll(() => numberIn(page, 'triangle-distance'))
        .toBeGreaterThan(15)
    const [threeTp, open] = await numbersIn(
        page,
        'three-tp-distance',
        'open-distance',
    )
    expect(threeTp).toBeGreaterThanOrEqual(open)
})
