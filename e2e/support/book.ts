import type { Page } from '@playwright/test'
import { readFile } from 'node:fs/promises'
import { button, pick } from './app'

export const EMPTY_BOOK =
    'No flights yet — your first logged flight appears here.'

export const flightRows = (page: Page) =>
    page.getByTestId('flight-row').filter({ visible: true })

export const openPage = (page: Page, name: string) =>
    page.getByRole('tab', { name, exact: true }).click()

export const upload = (name: string, buffer: Buffer) => ({
    name,
    buffer,
    mimeType: 'application/octet-stream',
})

/** From the flight book, imports files, and gives the text of the report. */
export const importFlights = async (
    page: Page,
    ...files: Parameters<typeof pick>[2][]
) => {
    await button(page, 'Import and export').click()
    await pick(page, () => button(page, /^Import IGC files/).click(), ...files)
    await page.locator('[aria-label=Done]').waitFor({ timeout: 600_000 })
    const report = await page.getByRole('dialog').innerText()
    await button(page, 'Done').click()
    return report
}

/** Presses a button that saves a file, and gives the file. */
export const download = async (page: Page, name: RegExp) => {
    const [file] = await Promise.all([
        page.waitForEvent('download'),
        button(page, name).click(),
    ])
    return upload(file.suggestedFilename(), await readFile(await file.path()))
}

/** From a flight's detail. */
export const exportFlight = async (page: Page, format: 'IGC' | 'KML') => {
    await button(page, 'Export and share').click()
    return download(page, new RegExp(`^Export ${format}`))
}
