import type { Page } from '@playwright/test'

/** Call it before `goto`. React reports each commit to the hook of its developer tools, in a release build too. */
export const tapCommits = (page: Page) =>
    page.addInitScript(`
        window.commits = 0
        window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
            supportsFiber: true,
            inject: () => 1,
            onCommitFiberRoot: () => {
                window.commits++
                console.timeStamp('commit')
            },
        }`)

export const commitsDuring = async (
    page: Page,
    wait: () => Promise<unknown>,
): Promise<number> => {
    const before = await page.evaluate<number>('commits')
    await wait()
    return (await page.evaluate<number>('commits')) - before
}

/** Headless Chromium never hides a page, so this tells the app what the browser would. */
export const setInBackground = (page: Page, hidden: boolean) =>
    page.evaluate(`
        Object.defineProperty(document, 'visibilityState', {
            value: '${hidden ? 'hidden' : 'visible'}',
            configurable: true,
        })
        document.dispatchEvent(new Event('visibilitychange'))`)
