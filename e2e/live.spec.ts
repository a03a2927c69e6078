import type { FixMessage } from '@vario/formats/live/messages'
import { invitation } from '@vario/formats/live/invitation'
import { io } from 'socket.io-client'
import { type Browser, type Page, expect, test } from '@playwright/test'
import {
    button,
    openSetting,
    openTab,
    setReplaySpeed,
    startReplay,
} from './support/app'

const shownCode = async (pilot: Page) => {
    await openSetting(pilot, 'Live tracking')
    await expect(pilot.getByTestId('share-code')).toHaveText(/^\w{8}$/)
    return pilot.getByTestId('share-code').innerText()
}

/** Flies the demo with live track on, and gives its code. */
const flyTracked = async (pilot: Page, speed: number) => {
    await startReplay(pilot, speed)
    await button(pilot, 'Live track off').click()
    await expect(button(pilot, 'Live track on')).toBeVisible()
    return shownCode(pilot)
}

const newViewer = async (browser: Browser) =>
    (await browser.newContext()).newPage()

const follow = async (viewer: Page, codes: string) => {
    await viewer.getByLabel('Share codes').fill(codes)
    await button(viewer, 'Follow').click()
}

const marker = (viewer: Page, code: string) =>
    viewer
        .getByTestId('map')
        .getByText(new RegExp(`^${code.slice(0, 4)} · `))
        .filter({ visible: true })
        .last()

test('acceptance check 9: a share code shows the pilot’s marker with altitude and age', async ({
    page,
    browser,
}) => {
    await page.goto('/')
    const ownCode = await shownCode(page)
    const code = await flyTracked(page, 1)
    expect(code).not.toBe(ownCode)

    const viewer = await newViewer(browser)
    await viewer.goto('/tracking')
    await follow(viewer, 'abc')
    await expect(viewer.getByText('ABC has 3')).toBeVisible()
    await follow(viewer, `${code.toLowerCase()}, ${ownCode}`)
    // The demo starts on a launch at 1066 m.
    await expect(marker(viewer, code)).toHaveText(
        / · 10[4-9]\d m · .* · \d\d? s$/,
    )
    await expect(viewer.getByText('No position under this code')).toBeVisible()

    await viewer
        .context()
        .grantPermissions(['clipboard-read', 'clipboard-write'])
    await button(viewer, `More about ${code}`).click()
    await button(viewer, 'Copy').click()
    expect(await viewer.evaluate(() => navigator.clipboard.readText())).toMatch(
        /^36\.484\d\d,-84\.229\d\d$/,
    )
    await button(viewer, `More about ${code}`).click()
    await viewer.getByLabel('Nickname').fill('<b>Ana')
    await button(viewer, 'Save').click()

    // With every read refused, the last known fix stays, also after a restart.
    await viewer.routeWebSocket(/socket\.io/, socket => socket.close())
    await viewer.route('**/live/*', route => route.fulfill({ status: 401 }))
    await viewer.reload()
    await expect(viewer.getByText('The server refused the read')).toHaveCount(2)
    await expect(viewer.getByTestId('map')).toContainText(
        /<b>Ana · 10[4-9]\d m · /,
    )
    await viewer.context().close()
})

test('acceptance check 8: fixes queued offline arrive, and the viewer shows the latest', async ({
    page,
    browser,
    baseURL,
}) => {
    await page.goto('/')
    const code = await flyTracked(page, 10)
    const viewer = await newViewer(browser)
    await viewer.goto('/tracking')
    await follow(viewer, invitation(code, baseURL!))
    await expect(marker(viewer, code)).toBeVisible()

    await openTab(page, 'Fly')
    await page.context().setOffline(true)
    await expect(button(page, /^Live track on, \d+ queued/)).toBeVisible()
    const arrived: FixMessage[] = []
    const witness = io(baseURL, { transports: ['websocket'] })
    witness.on('fix', fix => arrived.push(fix))
    await witness.emitWithAck('join', code)

    // Five fixes, 30 s apart, span two minutes of the flight.
    await expect(button(page, /^Live track on, [5-9] queued/)).toBeVisible({
        timeout: 60_000,
    })
    await setReplaySpeed(page, 1)
    expect(arrived).toEqual([])
    await page.context().setOffline(false)
    await expect(button(page, 'Live track on')).toBeVisible()
    await button(page, 'Live track on').click()

    await expect.poll(() => arrived.length).toBeGreaterThanOrEqual(5)
    const times = arrived.slice(0, 5).map(fix => fix.t)
    expect(times).toEqual(times.toSorted().reverse())
    const [latest] = arrived.toSorted((a, b) => b.t.localeCompare(a.t))
    expect(latest.distKm).toBeGreaterThan(0)
    await expect(marker(viewer, code)).toContainText(
        ` · ${latest.altM} m · ${latest.distKm?.toFixed(1)} km · `,
    )
    witness.close()
    await viewer.context().close()
})

test('the off screen says so until the last position has gone out', async ({
    page,
}) => {
    const fix = { t: Date.now(), lat: 46, lon: 8, altM: 500, distKm: 12 }
    await page.addInitScript(() => {
        const locks = new Set()
        Object.assign(window, { locks })
        navigator.wakeLock.request = async () => {
            const lock = { release: async () => locks.delete(lock) }
            locks.add(lock)
            return lock as never
        }
    })
    const heldLocks = () => page.evaluate('locks.size')
    await page.goto('/')
    const shareCode = await shownCode(page)
    await page.evaluate(
        value =>
            localStorage.setItem(
                'setting/liveQueue',
                JSON.stringify({ version: 1, value }),
            ),
        { shareCode, pending: [fix], lastSentAt: null },
    )
    await page.goto('/')
    await page.context().setOffline(true)
    await button(page, 'Live track off').click()
    await button(page, 'More').click()
    await button(page, /^Switch off/).click()
    const unsent = page.getByText('has not sent your last position')
    await expect(unsent).toBeVisible()
    await expect.poll(heldLocks).toBe(1)
    await page.context().setOffline(false)
    await expect(unsent).toBeHidden()
    await expect.poll(heldLocks).toBe(0)
    expect(
        await (await page.request.get(`/live/${shareCode}`)).json(),
    ).toMatchObject({ lat: 46, distKm: 12 })
})

test('a refused write stops live tracking with a banner', async ({ page }) => {
    await page.route('**/live/fixes', route => route.fulfill({ status: 403 }))
    await page.goto('/')
    await button(page, 'Live track off').click()
    await expect(page.getByText(/^Live tracking stopped/)).toBeVisible()
    await expect(button(page, 'Live track off')).toBeVisible()
})

test('the code can be copied and replaced, and the settings are checked and kept', async ({
    page,
    context,
}) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write'])
    await page.goto('/')
    const first = await shownCode(page)
    await button(page, 'Copy').click()
    await expect(page.getByText('Code copied')).toBeVisible()
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
        first,
    )
    await button(page, 'New code').click()
    await button(page, 'Replace code').click()
    await expect(page.getByTestId('share-code')).not.toHaveText(first)
    const second = await page.getByTestId('share-code').innerText()

    await page.getByLabel('Interval').fill('5')
    await button(page, 'Save').click()
    await expect(page.getByText('between 10 and 120')).toBeVisible()
    await page.getByLabel('Interval').fill('60')
    await button(page, 'Save').click()
    await expect(button(page, 'Save')).toBeDisabled()
    await page.reload()
    await expect(page.getByLabel('Interval')).toHaveValue('60')
    await expect(page.getByTestId('share-code')).toHaveText(second)
})
