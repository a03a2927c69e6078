import { commitsDuring, setInBackground, tapCommits } from './support/renders'
import { expect, test } from '@playwright/test'
import { listen, tapAudio } from './support/audio'
import { numberIn, startReplay } from './support/app'

test('in the background nothing renders, while the flight and its tone go on', async ({
    page,
}) => {
    await tapCommits(page)
    await tapAudio(page)
    await page.goto('/')
    await startReplay(page, 10)
    await expect
        .poll(() => numberIn(page, 'altitude'), { timeout: 60_000 })
        .toBeGreaterThan(1120)
    expect(
        await commitsDuring(page, () => page.waitForTimeout(2000)),
    ).toBeGreaterThan(0)
    const altitudeM = await numberIn(page, 'altitude')

    await setInBackground(page, true)
    await expect(page.getByTestId('altitude')).toBeHidden()
    const commits = await commitsDuring(page, async () => {
        expect((await listen(page, 6)).beeps.length).toBeGreaterThan(0)
    })
    expect(commits).toBe(0)

    await setInBackground(page, false)
    await expect
        .poll(() => numberIn(page, 'altitude'))
        .toBeGreaterThan(altitudeM + 30)
})
