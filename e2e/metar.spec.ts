import { join } from 'node:path'
import { readConfig } from '../server/config'
import { startServer } from '../server'
import { stationFile } from '../fixtures/stations'
import { writeFileSync } from 'node:fs'
import { button, goBack, openSetting, startReplay } from './support/app'
import { expect, test } from '@playwright/test'

test('a station’s QNH is taken from the pilot’s own server, and kept when a lookup fails', async ({
    page,
}, { outputDir }) => {
    const server = await startServer(
        readConfig({ PORT: '0', DATA_DIR: outputDir, METAR_DIR: outputDir }),
    )
    try {
        await page.goto('/settings/live-tracking')
        await page.getByLabel('Server address').fill(server.url)
        await button(page, 'Save').click()
        await goBack(page)
        await startReplay(page, 1)
        await openSetting(page, 'Altimeter')
        const unavailable = page.getByText('Station data unavailable')
        const qnh = page.getByRole('textbox', { name: 'QNH', exact: true })

        await button(page, 'Find nearest stations').click()
        await expect(unavailable).toBeVisible()

        const nearDemo = {
            icaoId: 'KOQT',
            name: 'Oak Ridge',
            lat: 36.02,
            lon: -84.23,
            group: 'A3012',
        }
        writeFileSync(
            join(outputDir, 'reports.json'),
            stationFile(Date.now(), [nearDemo]),
        )
        await button(page, 'Find nearest stations').click()
        await button(page, /^Oak Ridge/).click()
        await expect(qnh).toHaveValue(/^1020(\.0+)?$/)
        await expect(unavailable).toBeHidden()

        await page.getByLabel('Station (ICAO)').fill('lszb')
        await button(page, 'Look up').click()
        await expect(unavailable).toBeVisible()
        await expect(qnh).toHaveValue(/^1020(\.0+)?$/)
    } finally {
        await server.close()
    }
})
