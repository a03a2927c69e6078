import type { ElevationStore } from '@vario/engine/terrain/elevation-store'
import type { Page } from '@playwright/test'
import { execFileSync } from 'node:child_process'
import { finishJob } from '@vario/engine/job'
import { openingMessages } from '@vario/formats/globe/opening'
import { pathToFileURL } from 'node:url'
import type {
    FromGlobe,
    GlobeFlights,
    GlobeView,
    Survey,
    ToGlobe,
} from '@vario/formats/globe/messages'
import {
    SHEET_SIDE,
    encodeSheet,
    sheetBounds,
} from '@vario/formats/globe/sheet'
import { emptyGrid, sampleGrid } from '@vario/engine/terrain/height-grid'

export interface Staged {
    flights: GlobeFlights
    store: ElevationStore
    surveys: Survey[]
}

export interface Stage {
    /** All that the page has said. */
    heard: FromGlobe[]
    /** Resolves with the page's `drawn` or `fault`. */
    outcome: Promise<FromGlobe>
    show(change: Partial<GlobeView>): Promise<void>
}

const buildPage = (): string => {
    execFileSync(process.execPath, ['tools/build/globe.js'])
    return pathToFileURL('dist/globe/page.html').href
}

/** Loads the globe from its file, and plays the app's part as Android's WebView passes it on. */
export const stageGlobe = async (
    page: Page,
    { flights, store, surveys }: Staged,
): Promise<Stage> => {
    let view: GlobeView = {
        dark: false,
        ground: '#ffffff',
        ink: '#101418',
        camera: 'overview',
        framing: 0,
        speed: 0,
        seek: { serial: 0, t: 0 },
    }
    const send = (message: ToGlobe): Promise<unknown> =>
        page.evaluate(
            data =>
                document.dispatchEvent(new MessageEvent('message', { data })),
            JSON.stringify(message),
        )
    const heard: FromGlobe[] = []
    let settle: (message: FromGlobe) => void
    const outcome = new Promise<FromGlobe>(resolve => (settle = resolve))
    await page.exposeFunction('toApp', async (text: string) => {
        const message: FromGlobe = JSON.parse(text)
        heard.push(message)
        if (message.type === 'ready') {
            for (const each of openingMessages(view, flights, surveys))
                await send(each)
        } else if (message.type === 'heights') {
            const grid = emptyGrid(
                sheetBounds(message.sheet),
                SHEET_SIDE,
                SHEET_SIDE,
            )
            const samples = finishJob(
                encodeSheet(finishJob(sampleGrid(store, grid))),
            )
            await send({ type: 'heights', id: message.id, samples })
        } else if (message.type !== 'time') settle(message)
    })
    await page.addInitScript(
        'window.ReactNativeWebView = { postMessage: text => void window.toApp(text) }',
    )
    await page.goto(buildPage())
    return {
        heard,
        outcome,
        show: async change => {
            view = { ...view, ...change }
            await send({ type: 'view', view })
        },
    }
}

/**
 * Gives a function that reads the processor time of the page's thread so far. That is
 * more than script alone, but Chromium's script figure leaves out promise callbacks.
 */
export const scriptSeconds = async (
    page: Page,
): Promise<() => Promise<number>> => {
    const tools = await page.context().newCDPSession(page)
    await tools.send('Performance.enable', { timeDomain: 'threadTicks' })
    return async () => {
        const { metrics } = await tools.send('Performance.getMetrics')
        return metrics.find(({ name }) => name === 'TaskDuration')!.value
    }
}
