import { button, openSetting, openTab } from './support/app'
import { expect, test } from '@playwright/test'

test('a triangle is planned by taps and a drag, saved once by a double tap, and stepped through', async ({
    page,
}) => {
    await page.goto('/')
    await openSetting(page, 'Waypoints and routes')
    await button(page, 'Plan a triangle').click()
    await expect(button(page, 'Save')).toBeDisabled()
    const map = (await page.getByTestId('map').last().boundingBox())!
    const at = (x: number, y: number) => [map.x + x, map.y + y] as const
    for (const [x, y] of [
        [60, 220],
        [220, 220],
        [140, 190],
    ])
        await page.mouse.click(...at(x, y), { delay: 30 })

    const kind = page.getByTestId('plan-kind')
    await expect(kind).toHaveText(/^Flat triangle/)
    await expect(page.getByTestId('plan-leg').first()).toHaveText(
        /^1–2 · 48\.\d %/,
    )

    // The figures follow the finger before it lets go.
    await page.mouse.move(...at(140, 190))
    await page.mouse.down()
    await page.mouse.move(...at(140, 82), { steps: 8 })
    await expect(kind).toHaveText(/^FAI triangle/)
    await page.mouse.up()
    const km = parseFloat((await kind.innerText()).replace(/^\D+/, ''))
    expect(
        parseFloat(await page.getByTestId('plan-points').innerText()),
    ).toBeCloseTo(1.6 * km, 0)

    await page.mouse.click(...at(140, 180), { delay: 30 })
    await expect(kind).toHaveText(/^Flat/)
    await button(page, 'Undo').click()
    await expect(kind).toHaveText(/^FAI/)

    await page.getByLabel('Route name').fill('Big day')
    const save = (await button(page, 'Save').boundingBox())!
    const onSave = [save.x + save.width / 2, save.y + save.height / 2] as const
    // The second tap comes as the planner closes, over the tab bar.
    await page.evaluate(([x, y]) => {
        new MutationObserver((_, observer) => {
            if (document.querySelector('[data-testid=plan-kind]')) return
            observer.disconnect()
            ;(document.elementFromPoint(x, y) as HTMLElement).click()
        }).observe(document.body, { childList: true, subtree: true })
    }, onSave)
    await page.mouse.click(...onSave)
    await expect(kind).toHaveCount(0)
    await expect(page).toHaveURL(/settings\/routes$/)
    await expect(page.getByRole('radio', { name: 'Big day' })).toBeChecked()

    await openTab(page, 'Fly')
    await page.getByTestId('required-glide').click()
    await expect(page.getByTestId('route-stop')).toHaveText('1 of 4: TP1')
    await button(page, 'Next point').click()
    await page.reload()
    await expect(button(page, /^TP2/)).toBeVisible()
})
