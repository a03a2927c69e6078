import { Relief } from './land/relief'
import { decodeSheet } from '@vario/formats/globe/sheet'
import { messageOf } from '@vario/utils/errors'
import { readKml } from './flight/read-kml'
import { readParty } from './flight/party'
import { startViewer } from './viewer'
import worldUri from '../assets/globe/world.jpg'
import type {
    GlobeFault,
    GlobeView,
    SheetAddress,
    ToGlobe,
} from '@vario/formats/globe/messages'
import { createScene, hasWebGl } from './view/scene'
import { listenToApp, tellApp } from './bridge'

/** A log with no heights is drawn this far above the ground, to stay clear of it. */
const DRAPE_M = 15

const canvas = document.querySelector('canvas')!
const pieces: string[] = []
const awaited = new Map<number, (samples: Int16Array) => void>()
let requests = 0
let view: GlobeView
let applyView: ((view: GlobeView) => void) | undefined

const fail = (fault: GlobeFault, cause?: unknown): void =>
    tellApp({ type: 'fault', fault, message: messageOf(cause ?? '') })

const askForSheet = (sheet: SheetAddress): Promise<Int16Array> =>
    new Promise(resolve => {
        awaited.set(++requests, resolve)
        tellApp({ type: 'heights', id: requests, sheet })
    })

const loadWorld = async (): Promise<ImageBitmap> => {
    const image = new Image()
    await new Promise((onload, onerror) =>
        Object.assign(image, { onload, onerror, src: worldUri }),
    )
    return createImageBitmap(image)
}

const open = async ({
    format,
    surveys,
    places,
}: Extract<ToGlobe, { type: 'open' }>): Promise<void> => {
    const world = loadWorld()
    const text = pieces.splice(0).join('')
    const flights = format === 'kml' ? [readKml(text)] : readParty(text)
    const relief = new Relief(
        askForSheet,
        surveys,
        flights.flatMap(({ hasHeights, fixes }) => (hasHeights ? fixes : [])),
    )
    for (const { fixes, route, marks, hasHeights } of flights) {
        if (hasHeights) continue
        for (const place of [...fixes, ...route, ...marks])
            place.altM = (await relief.heightAt(place)) + DRAPE_M
    }
    applyView = startViewer(
        createScene(canvas),
        flights,
        places,
        relief,
        await world,
    )
    applyView(view)
}

window.addEventListener('error', event =>
    fail('error', event.error ?? event.message),
)
window.addEventListener('unhandledrejection', event =>
    fail('error', event.reason),
)
// Cesium cannot rebuild its buffers, so the app loads the page anew.
canvas.addEventListener('webglcontextlost', () => fail('lost'))

listenToApp(message => {
    switch (message.type) {
        case 'view':
            view = message.view
            return applyView?.(view)
        case 'piece':
            return pieces.push(message.text)
        case 'open':
            return open(message)
        case 'heights':
            awaited.get(message.id)?.(decodeSheet(message.samples))
            return awaited.delete(message.id)
    }
})

if (hasWebGl()) tellApp({ type: 'ready' })
else fail('no-webgl')
