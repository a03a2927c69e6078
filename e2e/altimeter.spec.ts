import { connectStandIn } from './support/stand-in'
import { field } from './support/controls'
import { button, goBack, numberIn, openSetting, openTab } from './support/app'
import { expect, test } from '@playwright/test'

test('acceptance check 2: with QNH 1013.25 and a site at 500 m, QFE reads about 0 at the site', async ({
    page,
}) => {
    await page.goto('/')
    await connectStandIn(page)
    await openSetting(page, 'Altimeter')
    await field(page, 'QNH').fill('1200')
    await button(page, 'Set QNH').click()
    await expect(
        page.getByText('QNH must be between 900 and 1100'),
    ).toBeVisible()
    await field(page, 'QNH').fill('1013,25')
    await button(page, 'Set QNH').click()
    await expect(page.getByTestId('altimeter')).toHaveText('500 m')
    await expect(page.getByTestId('flight-level')).toHaveText('FL 016')

    await page.getByRole('radio', { name: 'QFE' }).click()
    await button(page, 'Add a site').click()
    await field(page, 'Name').fill('Meadow')
    await field(page, 'Latitude').fill('96')
    await field(page, 'Longitude').fill('7,5')
    await field(page, 'Elevation').fill('1.500')
    await button(page, 'Save').click()
    await expect(
        page.getByText('Latitude must be between -90 and 90'),
    ).toBeVisible()
    await expect(page.getByText('without a thousands separator')).toBeVisible()
    await field(page, 'Latitude').fill('46')
    await field(page, 'Elevation').fill('500')
    await button(page, 'Save').click()

    await page.getByRole('radio', { name: 'QFE' }).click()
    await button(page, /^Meadow/).click()
    await expect(page.getByTestId('altimeter')).toHaveText('0 m')

    // In other weather, standing at the site sets QNH, and QFE is 0 again.
    await field(page, 'Altitude here').fill('580')
    await button(page, 'Set altitude').click()
    await expect(page.getByTestId('altimeter')).toHaveText('80 m')
    await button(page, 'I am at a site').click()
    await button(page, /^Meadow/).click()
    await expect(page.getByTestId('altimeter')).toHaveText('0 m')

    await goBack(page)
    await openTab(page, 'Fly')
    await expect(button(page, /^Alt QFE/)).toBeVisible()
    expect(await numberIn(page, 'altitude')).toBe(0)
})

test('a site is added, changed and deleted', async ({ page }) => {
    await page.goto('/')
    await openSetting(page, 'Sites')
    await button(page, 'Add a site').click()
    for (const [name, text] of Object.entries({
        Name: 'Planfait',
        Latitude: '45.853',
        Longitude: '6.223',
        Elevation: '950',
    }))
        await field(page, name).fill(text)
    await button(page, 'Save').click()
    await button(page, /^Planfait Start · 950 m/).click()
    await page.getByRole('radio', { name: 'Landing' }).click()
    await button(page, 'Save').click()
    await button(page, /^Planfait Landing/).click()
    await button(page, 'Delete site').click()
    await button(page, 'Delete').click()
    await expect(page.getByText('No sites yet')).toBeVisible()
})
