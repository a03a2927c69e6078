import { type Page, expect } from '@playwright/test'

const SIZES = [
    [360, 640],
    [640, 360],
    [390, 844],
    [844, 390],
    [820, 1180],
    [1180, 820],
]

/** What a pilot could not read or press: cut texts, and buttons that are small or off the screen. */
const faults = (page: Page) =>
    page.evaluate(() => {
        const cut = [...document.querySelectorAll<HTMLElement>('[dir=auto]')]
            .filter(
                text =>
                    text.clientWidth > 0 && text.scrollWidth > text.clientWidth,
            )
            .map(text => text.innerText)
        const awkward = [
            ...document.querySelectorAll<HTMLElement>('[role=button]'),
        ].filter(each => {
            const box = each.getBoundingClientRect()
            return (
                each.checkVisibility() &&
                !each.closest('[aria-hidden=true]') &&
                (Math.min(box.width, box.height) < 55.5 ||
                    box.bottom > innerHeight ||
                    box.right > innerWidth)
            )
        })
        return [
            ...cut,
            ...awkward.map(each => each.ariaLabel ?? each.innerText),
        ]
    })

const fontSize = (page: Page, field: string) =>
    page
        .getByTestId(field)
        .evaluate(value => parseFloat(getComputedStyle(value).fontSize))

/** At each size, from a small phone to a tablet. `fields` begins with the vario and the altitude, which must be the largest. */
export const expectReadable = async (page: Page, fields: string[]) => {
    for (const [width, height] of SIZES) {
        await page.setViewportSize({ width, height })
        for (const field of fields)
            await expect(page.getByTestId(field)).toBeInViewport({ ratio: 1 })
        await expect(async () => {
            expect(await faults(page)).toEqual([])
            const [vario, altitude, ...others] = await Promise.all(
                fields.map(field => fontSize(page, field)),
            )
            expect(vario).toBeGreaterThan(altitude)
            expect(altitude).toBeGreaterThan(Math.max(...others))
            expect(Math.min(...others)).toBeGreaterThanOrEqual(18)
        }, `at ${width} x ${height}`).toPass({ timeout: 10_000 })
    }
}
