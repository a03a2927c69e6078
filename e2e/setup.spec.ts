import { OPENAIR_SAMPLE } from '../fixtures/aero'
import { readFileSync } from 'node:fs'
import { zipSync } from 'fflate'
import { button, goBack, openSetting, openTab, pick } from './support/app'
import { expect, test } from '@playwright/test'

const upload = (name: string, content: string | Uint8Array) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
})

test('the checklist waits to be opened, follows what is set up, and can be skipped', async ({
    page,
}) => {
    await page.goto('/')
    await button(page, 'Set up').click()
    await button(page, /^Your name/).click()
    await page.getByLabel('Pilot name').fill('Test Pilot')
    await button(page, 'Save').click()
    await expect(button(page, /^Your name.*Test Pilot/)).toBeVisible()
    await button(page, /^Sound test/).click()
    await button(page, 'I hear them').click()
    await expect(page.getByText('You heard the vario.')).toBeVisible()
    await button(page, 'Skip the rest').click()
    await expect(button(page, 'Try the demo')).toBeVisible()
    await expect(button(page, 'Set up')).toBeHidden()
})

test("the flight book's button takes terrain and airspace, and the result outlives the screen", async ({
    page,
}) => {
    await page.goto('/book')
    await pick(
        page,
        () => button(page, 'Import flights').click(),
        upload('tile.tif', readFileSync('fixtures/geotiff/glo90-N61E008.tif')),
        upload(
            'alps.zip',
            zipSync({ 'alps.txt': Buffer.from(OPENAIR_SAMPLE.repeat(2)) }),
        ),
    )
    await expect(
        page.getByText('Imported alps.txt: 4 airspaces.'),
    ).toBeVisible()
    await goBack(page)
    await openTab(page, 'Fly')
    await openSetting(page, 'Data import')
    await expect(page.getByText('Imported N61E008')).toBeVisible()

    await pick(
        page,
        () => button(page, 'Import files').click(),
        upload('alps.txt', OPENAIR_SAMPLE),
    )
    await expect(page.getByText(/far fewer/)).toBeVisible()
    await button(page, 'Replace').click()
    await expect(
        page.getByText(/It replaces alps.txt, which had 4/),
    ).toBeVisible()
    await expect(button(page, /^alps.txt/)).toHaveCount(1)
})
