import AxeBuilder from '@axe-core/playwright'
import { expect, test } from '@playwright/test'

const SCREENS = [
    '',
    'fly/map',
    'fly/replay',
    'fly/terrain',
    'fly/backup',
    'book',
    'tracking',
    'settings',
    ...[
        'checklist',
        'sound',
        'sensor-source',
        'wing',
        'pilot',
        'units',
        'airspace',
        'routes',
        'route',
        'live-tracking',
        'about',
    ].map(name => `settings/${name}`),
    ...[
        'fields',
        'altimeter',
        'sites',
        'site',
        'import',
        'terrain',
        'plan',
    ].map(name => `setup/${name}`),
]

test('every screen passes the WCAG 2.1 AA rules of axe', async ({ page }) => {
    test.setTimeout(240_000)
    const found: string[] = []
    for (const [index, screen] of SCREENS.entries()) {
        await page.emulateMedia({ colorScheme: index % 2 ? 'dark' : 'light' })
        await page.goto(`/${screen}`)
        await page.getByRole('button').first().waitFor()
        const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
            .analyze()
        for (const { id, nodes } of violations)
            found.push(`/${screen}: ${id}: ${nodes[0].html}`)
    }
    expect(found).toEqual([])
})
