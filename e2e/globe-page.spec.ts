import { elevenHoursOverMountains } from '../tools/globe/long-flight'
import { stageGlobe } from '../tools/globe/stage'
import { type Page, expect, test } from '@playwright/test'
import { SLOW, readPicture, settles } from './support/globe'
import { TWO_THERMALS, trackOfLegs } from '../fixtures/profiles'
import { partyOf, sceneryOf } from '../tools/globe/scenery'

test.use({
    viewport: { width: 260, height: 260 },
    offline: true,
    hasTouch: true,
})
test.describe.configure({ timeout: 2 * SLOW.timeout })

const look = async (page: Page) => {
    await settles(page)
    return readPicture(page, await page.screenshot())
}

/** From the foot of one label's stem to that of another. */
const labelGap = async (page: Page, names = ['Take-off', 'Landing']) => {
    await settles(page)
    const [from, to] = await Promise.all(
        names.map(name =>
            page.getByText(name).evaluate(label => {
                const { x, width, bottom } = label.getBoundingClientRect()
                const [foot, stem] = ['--foot', '--stem'].map(property =>
                    parseFloat(label.style.getPropertyValue(property)),
                )
                return { x: x + width / 2 + foot, y: bottom + stem }
            }),
        ),
    )
    const [x, y] = [to.x - from.x, to.y - from.y]
    return { length: Math.hypot(x, y), angle: Math.atan2(y, x) }
}

test('from a file and offline, an 11-hour flight is drawn over its terrain, and nothing else is loaded', async ({
    page,
}) => {
    const loaded: string[] = []
    const errors: string[] = []
    page.on('request', request => loaded.push(request.url()))
    page.on('worker', worker => loaded.push(worker.url()))
    // A request that the page's policy stops shows only here.
    page.on(
        'console',
        line => line.type() === 'error' && errors.push(line.text()),
    )
    const markup = '<img src=x onerror="document.title=1">'
    const scenery = await elevenHoursOverMountains(markup)
    scenery.flights.text = scenery.flights.text.replace(
        'Take-off',
        '&lt;b&gt;Hill&lt;/b&gt;',
    )

    const stage = await stageGlobe(page, scenery)
    expect(await stage.outcome).toEqual({ type: 'drawn' })
    const picture = await look(page)
    expect(picture.land).toBeGreaterThan(0.3)
    expect(picture.shading).toBeGreaterThan(25)
    expect(picture.glide + picture.climb).toBeGreaterThan(100)
    expect(loaded.filter(url => !url.startsWith('data:'))).toEqual([page.url()])
    expect(page.url()).toMatch(/^file:/)
    expect(errors).toEqual([])
    await expect(page.getByText('<b>Hill</b>')).toBeVisible()
    await expect(page.locator('img, b, a')).toHaveCount(0)
})

test('a flight under coarse ground still shows, rests without frames, and follows fingers and the theme', async ({
    page,
}) => {
    const chamonix = { lat: 45.92, lon: 6.87 }
    const scenery = await sceneryOf(trackOfLegs(TWO_THERMALS, chamonix), [])
    expect(
        scenery.store.groundAt(chamonix.lat, chamonix.lon)!.elevM,
    ).toBeGreaterThan(1500)
    const stage = await stageGlobe(page, scenery)
    const day = await look(page)
    expect(day.glide).toBeGreaterThan(150)
    expect(day.climb).toBeGreaterThan(10)

    const frames = await page.evaluate(async () => {
        let count = 0
        const ask = window.requestAnimationFrame
        window.requestAnimationFrame = draw => (count++, ask(draw))
        await new Promise(resolve => setTimeout(resolve, 500))
        return count
    })
    expect(frames).toBe(0)

    await stage.show({ dark: true })
    expect((await look(page)).brightness).toBeLessThan(0.85 * day.brightness)

    const tools = await page.context().newCDPSession(page)
    const touch = async (from: number[], to: number[]) => {
        const steps = [
            ['touchStart', from],
            ['touchMove', to],
            ['touchEnd', []],
        ] as const
        for (const [type, xs] of steps)
            await tools.send('Input.dispatchTouchEvent', {
                type,
                touchPoints: xs.map((x, id) => ({ x, y: 130, id })),
            })
    }
    const first = await labelGap(page)
    await touch([50, 210], [70, 190])
    const pinched = await labelGap(page)
    // The fingers closed to three quarters, and the flight lies a little beyond the camera's target.
    expect(pinched.length / first.length).toBeCloseTo(0.78, 1)
    await touch([100], [160])
    expect(
        Math.abs((await labelGap(page)).angle - first.angle),
    ).toBeGreaterThan(0.1)
    await stage.show({ framing: 1 })
    expect(await labelGap(page)).toEqual(first)

    // Turned by a finger and then with the phone, the flight fills the new shape.
    await touch([100], [110])
    await page.setViewportSize({ width: 520, height: 200 })
    await expect(async () => {
        const { length, angle } = await labelGap(page)
        expect(Math.abs(length * Math.cos(angle))).toBeGreaterThan(250)
    }).toPass({ timeout: 40_000 })
    // The route starts at the take-off and ends at the landing, yet no name hides another.
    const boxes = await Promise.all(
        ['Take-off', 'Start', 'TP1', 'TP2', 'TP3', 'Finish', 'Landing'].map(
            async name => {
                await expect(page.getByText(name)).toBeVisible()
                await expect(page.getByText(name)).toBeInViewport({
                    ratio: 0.9,
                })
                return (await page.getByText(name).boundingBox())!
            },
        ),
    )
    const clashes = boxes.flatMap((a, i) =>
        boxes
            .slice(0, i)
            .filter(
                b =>
                    Math.abs(a.y - b.y) < a.height &&
                    a.x < b.x + b.width &&
                    b.x < a.x + a.width,
            ),
    )
    expect(clashes).toEqual([])
})

test('several pilots fly by the clock or from their take-offs, each with a name', async ({
    page,
}) => {
    const early = trackOfLegs(TWO_THERMALS)
    const late = { ...early, t: early.t.map(t => t + 600_000) }
    const stage = await stageGlobe(page, {
        ...(await sceneryOf(early, [])),
        flights: partyOf({ Anna: early, '<b>Ben</b>': late }),
    })
    expect(await stage.outcome).toEqual({ type: 'drawn' })
    const leadPx = async () =>
        (await labelGap(page, ['Anna', '<b>Ben</b>'])).length
    await stage.show({ seek: { serial: 1, t: early.t[0] + 650_000 } })
    expect(await leadPx()).toBeGreaterThan(50)
    await stage.show({ lineUp: { shiftsMs: [0, 600_000], leader: 1 } })
    expect(await leadPx()).toBeLessThan(1)
})

test('a log with no heights lies on the ground, across the date line too', async ({
    page,
}) => {
    const track = trackOfLegs(TWO_THERMALS, { lat: -16.85, lon: 179.97 })
    track.baroAltM.fill(NaN)
    track.gnssAltM.fill(NaN)
    const stage = await stageGlobe(page, await sceneryOf(track, []))
    expect(await stage.outcome).toEqual({ type: 'drawn' })
    const picture = await look(page)
    expect(picture.level).toBeGreaterThan(150)
})

test('a damaged KML is named as the cause', async ({ page }) => {
    const scenery = await sceneryOf(trackOfLegs(TWO_THERMALS), [])
    scenery.flights.text = scenery.flights.text.slice(0, 5000)
    const stage = await stageGlobe(page, scenery)
    expect(await stage.outcome).toMatchObject({
        fault: 'error',
        message: 'The flight’s KML is damaged.',
    })
})
