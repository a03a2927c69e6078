import { elevenHoursOverMountains } from '../tools/globe/long-flight'
import { sceneryOf } from '../tools/globe/scenery'
import { stageGlobe } from '../tools/globe/stage'
import { type Page, expect, test } from '@playwright/test'
import { SLOW, readPicture, settles } from './support/globe'
import { TWO_THERMALS, trackOfLegs } from '../fixtures/profiles'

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

const labelGap = async (page: Page) => {
    await settles(page)
    const [from, to] = await Promise.all(
        ['Take-off', 'Landing'].map(name => page.getByText(name).boundingBox()),
    )
    const [x, y] = [to!.x - from!.x, to!.y - from!.y]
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
    const kml = scenery.kml.replace('Take-off', '&lt;b&gt;Hill&lt;/b&gt;')

    const stage = await stageGlobe(page, { ...scenery, kml })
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
    const stage = await stageGlobe(page, {
        ...scenery,
        kml: scenery.kml.slice(0, 5000),
    })
    expect(await stage.outcome).toMatchObject({
        fault: 'error',
        message: 'The flight’s KML is damaged.',
    })
})
