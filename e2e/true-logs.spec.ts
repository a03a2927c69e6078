import { faultyLog } from '../fixtures/faults'
import {
    SHORT_FLIGHT,
    everySecond,
    igcText,
    simulate,
    stand,
} from '../fixtures/logs'
import { button, openTab, startReplay } from './support/app'
import { expect, test } from '@playwright/test'
import {
    exportFlight,
    flightRows,
    importFlights,
    openPage,
    upload,
} from './support/book'

const SPOOFED = igcText(
    faultyLog(everySecond(simulate([stand(40), ...SHORT_FLIGHT, stand(100)])), [
        { kind: 'jump', fromS: 100, toS: 280, metres: 85_000, bearingDeg: 0 },
    ]),
)

test('a spoofed receiver shows as doubtful in flight', async ({ page }) => {
    await page.goto('/')
    await startReplay(page, 10, upload('spoofed.igc', Buffer.from(SPOOFED)))
    await expect(page.getByText(/GNSS doubtful/).first()).toBeVisible({
        timeout: 60_000,
    })
})

test('the detail asks for a date, says what it left out, and lets the landing be moved', async ({
    page,
}) => {
    const file = upload(
        'a.igc',
        Buffer.from(SPOOFED.replace(/HFDTE.*/, 'HFDTE010170')),
    )
    await page.goto('/')
    await openTab(page, 'Flight book')
    await importFlights(page, file)
    await expect(page.getByText('Date unknown')).toBeVisible()
    await flightRows(page).click()

    await button(page, 'Set date').click()
    await page.getByLabel('Day of the take-off').fill('6/7/2025')
    await button(page, 'Save').click()
    await expect(page.getByText('Write it as 2025-06-15')).toBeVisible()
    await page.getByLabel('Day of the take-off').fill('15 Jun 2025')
    await button(page, 'Save').click()
    await expect(
        page.getByRole('heading', { name: '15 Jun 2025' }),
    ).toBeVisible()

    await button(page, 'Details').click()
    await expect(page.getByRole('dialog')).toContainText(
        'False positions, 3 min',
    )
    await button(page, 'Close').click()

    await openPage(page, 'Stats')
    await button(page, /^Move take-off or landing/).click()
    await page.getByRole('radio', { name: /^Landing/ }).click()
    await page.getByRole('dialog').getByRole('slider').click()
    await button(page, '+1 min').click()
    await expect(
        page.getByRole('radio', { name: /^Landing 14:04/ }),
    ).toBeVisible()
    await button(page, 'Save').click()
    await expect(page.getByText('14:00 to 14:04, set by you')).toBeVisible()
    expect((await exportFlight(page, 'IGC')).buffer).toEqual(file.buffer)
})
