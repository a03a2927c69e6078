import type { FromGlobe, ToGlobe } from '@vario/formats/globe/messages'

declare global {
    interface Window {
        ReactNativeWebView?: { postMessage(text: string): void }
    }
}

export const tellApp = (message: FromGlobe): void => {
    const text = JSON.stringify(message)
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text)
    else window.parent.postMessage(text, '*')
}

export const listenToApp = (listener: (message: ToGlobe) => void): void =>
    // Android fires on `document` and iOS on `window`; capturing here gets both, once.
    window.addEventListener(
        'message',
        ({ data, source }) => {
            const isFromApp = window.ReactNativeWebView
                ? source === null
                : source === window.parent
            if (isFromApp) listener(JSON.parse(data))
        },
        true,
    )
