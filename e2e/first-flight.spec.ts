import IGCParser from 'igc-parser'
import { EMPTY_BOOK, exportFlight, flightRows } from './support/book'
import { type Page, expect, test } from '@playwright/test'
import {
    button,
    numberIn,
    numbersIn,
    openTab,
    setReplaySpeed,
    startReplay,
} from './support/app'
import { hasSharedData, sharedData } from '../tools/shared-data'
import { listen, tapAudio } from './support/audio'

const needle = (page: Page) =>
    page
        .getByTestId('vario-needle')
        .evaluate(each => getComputedStyle(each).transform)

/** A new user's first flight, from the empty book to the exported file. */
const flyAndReview = async (
    page: Page,
    igc: string | undefined,
    faiKm: number,
    leastFixes: number,
) => {
    await tapAudio(page)
    await page.goto('/')
    await openTab(page, 'Flight book')
    await expect(page.getByText(EMPTY_BOOK)).toBeVisible()

    await startReplay(page, 3, igc)
    const atRest = await needle(page)
    await expect.poll(() => needle(page), { timeout: 60_000 }).not.toBe(atRest)
    await expect
        .poll(async () => (await listen(page, 1)).peak, { timeout: 40_000 })
        .toBeGreaterThan(0.02)

    await setReplaySpeed(page, 100)
    // The landing stops the log, and the end of the replay clears the fields.
    const fields = ['open-distance', 'three-tp-distance', 'triangle-distance']
    const seen = fields.map((): number[] => [])
    while (await button(page, /^Replay of/).isVisible()) {
        for (const [i, km] of (await numbersIn(page, ...fields)).entries())
            if (km >= 0) seen[i].push(km)
        await page.waitForTimeout(500)
    }
    for (const kms of seen) {
        expect(kms[0]).toBeLessThan(faiKm / 2)
        expect(kms.at(-1)).toBeGreaterThan(faiKm * 0.8)
    }

    const expectListed = async () => {
        await expect(flightRows(page)).toHaveCount(1)
        await expect(flightRows(page)).toContainText('FAI triangle')
        await expect(flightRows(page)).toContainText('Replay')
        const listedKm = async () =>
            Number(/([\d.]+) km/.exec(await flightRows(page).innerText())?.[1])
        await expect
            .poll(async () => Math.abs((await listedKm()) / faiKm - 1))
            .toBeLessThan(0.01)
    }
    await openTab(page, 'Flight book')
    await expectListed()
    await page.reload()
    await expectListed()

    await flightRows(page).click()
    await expect(page.getByText('TP3').first()).toBeVisible()
    const { buffer } = await exportFlight(page, 'IGC')
    const log = IGCParser.parse(buffer.toString(), { lenient: false })
    expect(log.fixes.length).toBeGreaterThan(leastFixes)
}

test('acceptance checks 1 and 5: the demo flight is flown, listed, kept and exported', async ({
    page,
}) => {
    test.setTimeout(300_000)
    await flyAndReview(page, undefined, 17.3, 2900)
})

test('acceptance checks 1 and 5: so is a real FAI triangle of 118.5 km', async ({
    page,
}) => {
    test.skip(!hasSharedData, '../shared/data is absent')
    test.setTimeout(600_000)
    await flyAndReview(
        page,
        sharedData('igc', 'xctrack_fai_xcontest-189.65.igc'),
        118.5,
        17_000,
    )
})

const flyAWhile = async (page: Page) => {
    await startReplay(page, 100)
    await expect
        .poll(() => numberIn(page, 'open-distance'), { timeout: 60_000 })
        .toBeGreaterThan(1)
}

test('acceptance check 5: Stop in the air puts the flight in the book', async ({
    page,
}) => {
    await page.goto('/')
    await flyAWhile(page)
    await button(page, 'Stop logging').click()
    await button(page, 'Stop and save').click()
    await openTab(page, 'Flight book')
    await expect(flightRows(page)).toHaveText(/[\d.]+ km/)
    await expect(button(page, 'Finish')).toBeHidden()
    await flightRows(page).click()
    const { buffer } = await exportFlight(page, 'IGC')
    expect(
        IGCParser.parse(buffer.toString(), { lenient: false }).fixes.length,
    ).toBeGreaterThan(100)
})

for (const [choice, isCorrupt] of [
    ['Finish', false],
    ['Mark corrupt', true],
] as const)
    test(`acceptance check 6: a killed flight reopens as recording, for ${choice}`, async ({
        page,
        context,
    }) => {
        await page.goto('/')
        await flyAWhile(page)
        const flownKm = await numberIn(page, 'open-distance')
        await page.close()

        const reopened = await context.newPage()
        await reopened.goto('/')
        await openTab(reopened, 'Flight book')
        const row = flightRows(reopened)
        await expect(row).toContainText('Recording')
        await expect(button(reopened, 'Finish')).toBeVisible()
        await expect(button(reopened, 'Mark corrupt')).toBeVisible()

        await button(reopened, choice).click()
        await expect(row).not.toContainText('Recording')
        await reopened.reload()
        await expect(row).not.toContainText('Recording')
        const listed = await row.innerText()
        expect(listed.includes('Corrupt')).toBe(isCorrupt)
        expect(Number(/([\d.]+) km/.exec(listed)?.[1])).toBeGreaterThanOrEqual(
            flownKm - 0.1,
        )

        await row.click()
        const { buffer } = await exportFlight(reopened, 'IGC')
        expect(
            IGCParser.parse(buffer.toString(), { lenient: false }).fixes.length,
        ).toBeGreaterThan(100)
    })
