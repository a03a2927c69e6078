import { type Locator, type Page, expect } from '@playwright/test'

type Upload = string | { name: string; mimeType: string; buffer: Buffer }

export const button = (page: Page, name: string | RegExp) =>
    page
        .getByRole('button', { name, exact: typeof name === 'string' })
        .filter({ visible: true })

/** Changes tab without a reload, which would end a replay. */
export const openTab = (
    page: Page,
    name: 'Fly' | 'Flight book' | 'Tracking' | 'Settings',
) => page.getByRole('tab', { name, exact: true }).click()

/** Opens a row of Settings without a reload. */
export const openSetting = async (page: Page, title: string) => {
    // The second press returns the tab's stack to its first screen.
    await openTab(page, 'Settings')
    await openTab(page, 'Settings')
    await button(page, new RegExp(`^${title}`)).click()
}

export const goBack = (page: Page) => button(page, 'Back').last().click()

/** Does what opens the file picker, and picks. */
export const pick = async (
    page: Page,
    open: () => Promise<void>,
    ...uploads: Upload[]
) => {
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        open(),
    ])
    await chooser.setFiles(uploads as string[])
}

const openReplay = async (page: Page, speed: number) => {
    await openTab(page, 'Fly')
    await button(page, /^Replay/).click()
    await page.getByRole('radio', { name: `${speed}×`, exact: true }).click()
}

/** From any tab, starts a replay of the demo flight or of an IGC file. Speeds: 1, 3, 10, 30, 100. */
export const startReplay = async (page: Page, speed: number, igc?: Upload) => {
    await openReplay(page, speed)
    if (igc)
        await pick(page, () => button(page, 'Pick an IGC file').click(), igc)
    else await button(page, 'Fly the demo').click()
    await expect(button(page, /^Replay of/)).toBeVisible()
}

export const setReplaySpeed = async (page: Page, speed: number) => {
    await openReplay(page, speed)
    await goBack(page)
}

export const replayEnds = (page: Page, timeout = 200_000) =>
    expect(button(page, /^Replay of/)).toBeHidden({ timeout })

/** The numbers in instruments, by their test ids; NaN for a dash. They are read in one go, so that no update falls between two. */
export const numbersIn = (page: Page, ...testIds: string[]) =>
    page.evaluate(
        ids =>
            ids.map(id =>
                parseFloat(
                    [
                        ...document.querySelectorAll<HTMLElement>(
                            `[data-testid=${id}]`,
                        ),
                    ]
                        .find(value => value.checkVisibility())
                        ?.innerText.replace('−', '-') ?? '',
                ),
            ),
        testIds,
    )

/** The number in an instrument, by its test id; NaN for a dash. To compare two, use `numbersIn`. */
export const numberIn = async (page: Page, testId: string) =>
    parseFloat(
        (
            await page.getByTestId(testId).filter({ visible: true }).innerText()
        ).replace('−', '-'),
    )

/** Where an arrow points, clockwise from the top: 0 to 360. */
export const turnOf = async (arrow: Locator) =>
    (Number(
        /rotate\((.*)deg/.exec((await arrow.getAttribute('style')) ?? '')?.[1],
    ) +
        720) %
    360
