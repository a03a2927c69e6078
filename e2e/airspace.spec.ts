import { CUP_SAMPLE, OBSTACLE_CSV, OPENAIR_SAMPLE } from '../fixtures/aero'
import { type Page, expect, test } from '@playwright/test'
import {
    button,
    goBack,
    numberIn,
    openSetting,
    openTab,
    pick,
    startReplay,
} from './support/app'

const upload = (name: string, text: string) => ({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
})

/** North along 7° E at 1,500 m and 9.3 m/s, from `startM` south of the sample's control zone. */
const flightNorth = (startM: number) => {
    const two = (value: number) => String(Math.floor(value)).padStart(2, '0')
    const fixes = Array.from({ length: 300 }, (_, second) => {
        const milliMinutes =
            46 * 60_000 - Math.round(startM / 1.853) + 5 * second
        const lat =
            two(milliMinutes / 60_000) +
            String(milliMinutes % 60_000).padStart(5, '0')
        return `B12${two(second / 60)}${two(second % 60)}${lat}N00700000EA0150001500`
    })
    return upload(
        'north.igc',
        ['AXXX001', 'HFDTE010726', 'HFALGALTGPS:GEO', ...fixes].join('\r\n'),
    )
}

const importFiles = async (
    page: Page,
    ...files: ReturnType<typeof upload>[]
) => {
    await page.goto('/')
    await openSetting(page, 'Data import')
    await pick(page, () => button(page, 'Import files').click(), ...files)
    await expect(page.getByText(/^(Imported .*:|Not imported)/)).toHaveCount(
        files.length,
    )
}

const banner = (page: Page, text: RegExp) =>
    page.getByRole('alert').filter({ hasText: text })

test('acceptance check 10: a replay toward an imported airspace warns at 200 m', async ({
    page,
}) => {
    await importFiles(page, upload('alps.txt', OPENAIR_SAMPLE))
    await page.goto('/')
    await startReplay(page, 3, flightNorth(330))
    const first = await page.waitForFunction(
        () => /Class D (\d+) m ahead/.exec(document.body.innerText)?.[1],
    )
    // The screen may miss a few fixes on a busy machine, but can never be early.
    expect(Number(await first.jsonValue())).toBeGreaterThanOrEqual(150)
    expect(Number(await first.jsonValue())).toBeLessThanOrEqual(200)
    await expect(page.getByText('D GND–FL95').first()).toBeVisible()

    await expect(banner(page, /Inside Class D.*Vallée CTR/)).toBeVisible()
    await button(page, 'Acknowledge').click()
    await expect(banner(page, /Class D/)).toBeHidden()
})

test('a tap on the map switches one airspace off, and Settings switches it on again', async ({
    page,
}) => {
    await importFiles(page, upload('alps.txt', OPENAIR_SAMPLE))
    await expect(
        button(page, /import those where you fly: N4[56]E007/),
    ).toBeVisible()
    await goBack(page)
    await startReplay(page, 1, flightNorth(-100))
    await expect(banner(page, /Inside Class D/)).toBeVisible()
    await button(page, 'Terrain').click()
    await page.getByRole('radio', { name: 'Map', exact: true }).click()
    await page.getByTestId('map').filter({ visible: true }).click()
    await button(page, /^Vallée CTR|airspaces here/).click()
    await expect(page.getByText('Class D · GND–FL95')).toBeVisible()
    await page.getByRole('radio', { name: 'Off today' }).first().click()
    await expect(banner(page, /Inside Class D/)).toBeHidden()

    await page.goto('/')
    await openSetting(page, 'Airspace')
    await expect(page.getByText('Class D · off today')).toBeVisible()
    await button(page, 'Switch on').click()
    await expect(page.getByText('Switched off')).toBeHidden()
})

test('acceptance check 12: the waypoint field opens only when waypoints are enabled', async ({
    page,
}) => {
    await importFiles(page, upload('task.cup', CUP_SAMPLE))
    await goBack(page)
    await startReplay(page, 1, flightNorth(330))
    await page.getByTestId('required-glide').click()
    await expect(page.getByText('Waypoints are off')).toBeVisible()
    await expect(page.getByRole('dialog')).toBeHidden()

    await openSetting(page, 'Waypoints and routes')
    await page.getByRole('radio', { name: 'Valley run' }).click()
    await openTab(page, 'Fly')
    await page.getByTestId('required-glide').click()
    await expect(button(page, /Summit/)).toContainText('below')
    await page.getByLabel('Search waypoints').fill('mead')
    await expect(button(page, /Summit/)).toBeHidden()
    await button(page, /Far meadow/).click()
    // 22.4 km from 1,020 m above it.
    await expect.poll(() => numberIn(page, 'required-glide')).toBeCloseTo(22, 0)

    await openSetting(page, 'Waypoints and routes')
    await page.getByRole('switch', { name: 'Waypoints' }).click()
    await openTab(page, 'Fly')
    await page.getByTestId('required-glide').click()
    await expect(page.getByText('Waypoints are off')).toBeVisible()
    await expect(page.getByRole('dialog')).toBeHidden()
})

test('an import shows its problems, and can be replaced and removed', async ({
    page,
}) => {
    await importFiles(
        page,
        upload('masts.csv', `${OBSTACLE_CSV}X,north,7,30,pylon,900`),
        upload('letter.txt', 'Dear pilot'),
    )
    await expect(
        page.getByText(/Not imported. letter.txt: it is not an airspace/),
    ).toBeVisible()
    await expect(banner(page, /beta and may contain errors/)).toBeVisible()
    await button(page, 'Show problems').click()
    await expect(page.getByRole('dialog')).toContainText('Line 4')
    await pick(
        page,
        () => button(page, 'Replace').click(),
        upload('new.csv', OBSTACLE_CSV),
    )
    await expect(button(page, /^new.csv/)).toContainText('2 obstacles')

    await page.reload()
    await expect(button(page, /^masts.csv/)).toBeHidden()
    await button(page, /^new.csv/).click()
    await button(page, 'Remove').click()
    await button(page, 'Remove').click()
    await expect(page.getByText('None imported')).toHaveCount(3)
    await expect(banner(page, /beta/)).toBeHidden()
})

test('a route is made, reordered and deleted in the editor', async ({
    page,
}) => {
    await importFiles(page, upload('task.cup', CUP_SAMPLE))
    await page.goto('/settings/routes')
    await button(page, 'New route').click()
    await button(page, 'Save').click()
    await expect(page.getByText('Give the route a name')).toBeVisible()
    await expect(page.getByText('Add at least one waypoint')).toBeVisible()
    await page.getByLabel('Route name').fill('Evening')
    for (const name of [/^Summit/, /^Far meadow/]) {
        await button(page, 'Add waypoint').click()
        await button(page, name).click()
    }
    await button(page, 'Move Far meadow up').click()
    // The second half of a double tap falls where "New route" comes to stand.
    const save = (await button(page, 'Save').boundingBox())!
    await page.mouse.click(save.x + 40, save.y + 20)
    await page.waitForTimeout(100)
    await page.mouse.click(save.x + 40, save.y + 20)

    await button(page, 'Edit Evening').click()
    await expect(page.getByText('1. Far meadow')).toBeVisible()
    await button(page, 'Delete route').click()
    await button(page, 'Delete').click()
    await expect(page.getByRole('radio', { name: 'Valley run' })).toBeVisible()
    await expect(page.getByRole('radio', { name: 'Evening' })).toBeHidden()
})
