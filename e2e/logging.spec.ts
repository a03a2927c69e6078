import { SHORT_FLIGHT, glide, simulatedIgc, stand } from '../fixtures/logs'
import { button, openTab, startReplay } from './support/app'
import { expect, test } from '@playwright/test'
import { flightRows, importFlights, upload } from './support/book'

const LONG_GLIDE = upload('glide.igc', Buffer.from(simulatedIgc([glide(1500)])))

test('Stop needs a confirmation or a long press, and logging then stays off', async ({
    page,
}) => {
    await page.goto('/')
    await startReplay(page, 10, LONG_GLIDE)
    await expect(button(page, 'Stop logging')).toContainText('0:01', {
        timeout: 60_000,
    })
    await button(page, 'Stop logging').click()
    await button(page, 'Keep logging').click()
    await button(page, 'Stop logging').click()
    await button(page, 'Stop and save').click()
    await expect(page.getByText('Saved in the flight book')).toBeVisible()

    // Half a minute of flight, in which the start rule is met all the time.
    await page.waitForTimeout(3000)
    await button(page, 'Start logging').click()
    await button(page, 'Stop logging').click({ delay: 1500 })
    await expect(button(page, 'Start logging')).toBeVisible()
    await expect(page.getByRole('dialog')).toBeHidden()

    await openTab(page, 'Flight book')
    await expect(flightRows(page)).toHaveCount(2)
})

test('Start without a fix waits for one, and can be cancelled', async ({
    page,
}) => {
    await page.goto('/')
    await button(page, 'Start logging').click()
    await button(page, /^Logging starts with the first fix/).click()
    await expect(button(page, 'Start logging')).toBeVisible()
})

test('a second tab, which cannot have the index, reads and changes the same book', async ({
    page,
    context,
}) => {
    const flight = (name: string, startT: number) =>
        upload(
            name,
            Buffer.from(simulatedIgc([...SHORT_FLIGHT, stand(20)], { startT })),
        )
    await page.goto('/')
    await openTab(page, 'Flight book')
    await importFlights(page, flight('a.igc', Date.UTC(2026, 4, 1, 12)))

    const second = await context.newPage()
    await second.goto('/')
    await openTab(second, 'Flight book')
    await expect(flightRows(second)).toHaveCount(1)
    await importFlights(second, flight('b.igc', Date.UTC(2026, 4, 2, 12)))
    await second.close()

    await page.reload()
    await expect(flightRows(page)).toHaveCount(2)
})
