import type { Page } from '@playwright/test'
import type { Site } from '@vario/types/geo'
import { execFileSync } from 'node:child_process'
import { field } from '../e2e/support/controls'
import { flightRows } from '../e2e/support/book'
import { join } from 'node:path'
import { mkdirSync } from 'node:fs'
import { settles } from '../e2e/support/globe'
import { withSession } from './bench/browser/session'
import { DEMO_LANDING, DEMO_LAUNCH } from '@vario/engine/simulator/demo-flight'
import {
    button,
    goBack,
    numberIn,
    openTab,
    replayEnds,
    setReplaySpeed,
    startReplay,
} from '../e2e/support/app'

// Makes the manual's pictures from the demo flight: `npx tsx tools/screenshots.ts`. Needs Chromium and ImageMagick.

const FOLDER = join(__dirname, '../docs/images')
/** Time for the map's relief and the exact score to arrive. */
const SETTLE_MS = 3000

const save = async (
    page: Page,
    name: string,
    colorScheme: 'dark' | 'light',
): Promise<void> => {
    await page.emulateMedia({ colorScheme })
    await page.mouse.move(0, 0)
    await page.waitForTimeout(SETTLE_MS)
    // A small palette keeps each file near 100 kB or under.
    execFileSync(
        'convert',
        [
            'png:-',
            '-strip',
            '+dither',
            '-colors',
            '128',
            `png8:${join(FOLDER, name)}.png`,
        ],
        { input: await page.screenshot() },
    )
}

const flyUntil = async (
    page: Page,
    speed: number,
    testId: string,
    least: number,
): Promise<void> => {
    await setReplaySpeed(page, speed)
    while (!((await numberIn(page, testId)) >= least))
        await page.waitForTimeout(100)
}

const addSite = async (page: Page, site: Site): Promise<void> => {
    await button(page, 'Add a site').click()
    const typed = {
        Name: site.name,
        Latitude: site.lat,
        Longitude: site.lon,
        Elevation: site.elevM,
    }
    for (const [name, value] of Object.entries(typed))
        await field(page, name).fill(String(value))
    if (site.kind === 'landing')
        await page.getByRole('radio', { name: 'Landing' }).click()
    await button(page, 'Save').click()
}

const tour = async (page: Page): Promise<void> => {
    await page.goto('/setup/sites')
    for (const site of [DEMO_LAUNCH, DEMO_LANDING]) await addSite(page, site)
    await goBack(page)
    await startReplay(page, 100)
    // The third thermal, on the triangle's second leg.
    await flyUntil(page, 100, 'open-distance', 8)
    await flyUntil(page, 10, 'average', 1.8)
    await button(page, 'Terrain').click()
    await button(page, /^Target:/).click()
    await button(page, /^Demo landing/).click()
    await goBack(page)
    await setReplaySpeed(page, 3)
    await page.waitForTimeout(4 * SETTLE_MS)
    await setReplaySpeed(page, 1)
    await save(page, 'flight', 'dark')
    await button(page, 'Full-screen map').click()
    await button(page, 'Show the wider map').click()
    await save(page, 'map', 'light')
    await button(page, 'Back to the vario').click()

    await button(page, 'More').click()
    await button(page, /^Backup mode/).click()
    await save(page, 'backup', 'dark')
    await button(page, 'Hold to unlock').click({ delay: 3000 })

    // The final glide, with the landing field ahead.
    await flyUntil(page, 30, 'triangle-distance', 15.5)
    await setReplaySpeed(page, 1)
    await button(page, 'Terrain').click()

    await save(page, 'terrain', 'dark')
    await goBack(page)

    await setReplaySpeed(page, 100)
    await replayEnds(page)
    await openTab(page, 'Flight book')
    await save(page, 'book', 'dark')
    await flightRows(page).click()
    await save(page, 'detail', 'light')
    await button(page, '3D globe').click()
    await settles(page.frameLocator('iframe'))
    await page.getByText('Raising the terrain…').waitFor({ state: 'hidden' })
    await save(page, 'globe', 'dark')
}

mkdirSync(FOLDER, { recursive: true })
void withSession(({ page }) => tour(page))
