import type { GlobeContent } from '@vario/services/data/globe/content'
import type { GlobeFault } from '@vario/formats/globe/messages'
import type { Playback } from './use-playback'
import { reportError } from '@vario/services/core/faults'
import { runtime } from '@vario/services/data/instance'
import { usePalette } from '@vario/theme'
import {
    type GlobeEvent,
    GlobeSession,
} from '@vario/services/data/globe/session'
import {
    type RefObject,
    useEffect,
    useEffectEvent,
    useRef,
    useState,
} from 'react'

/** A page that dies this often in a row will not do better next time. */
const MAX_LOSSES = 3
/** One that has drawn for this long was healthy, and is forgiven its earlier losses. */
const HEALTHY_MS = 30_000

export interface GlobeFrameHandle {
    postMessage(text: string): void
}

export interface GlobeFrameProps {
    ref: RefObject<GlobeFrameHandle | null>
    uri: string
    onMessage: (text: string) => void
    onFault: (fault: GlobeFault, message: string) => void
}

interface PageState {
    /** Changes when the page must be loaded anew. */
    attempt: number
    losses: number
    drawnAt: number | null
    failure: { fault: GlobeFault; message: string } | null
}

export interface GlobePage extends Pick<PageState, 'attempt' | 'failure'> {
    frame: GlobeFrameProps
    isDrawn: boolean
    retry: () => void
}

const loading = (attempt: number, losses = 0): PageState => ({
    attempt,
    losses,
    drawnAt: null,
    failure: null,
})

/** Keeps the page in step with the playback and the theme, and loads it again if it dies. */
export const useGlobePage = (
    content: GlobeContent,
    { t, serial, isPlaying, speed, camera, framing, lineUp }: Playback,
    onTime: (t: number, serial: number) => void,
): GlobePage => {
    const { dark, ground, ink } = usePalette()
    const ref = useRef<GlobeFrameHandle>(null)
    const session = useRef<GlobeSession>(null)
    const [state, setState] = useState(loading(0))
    const { attempt, failure, drawnAt } = state

    const onFault: GlobeFrameProps['onFault'] = (fault, message) => {
        if (fault === 'error') reportError(new Error(message), 'The globe')
        const at = Date.now()
        setState(now => {
            // A dying page may report its end more than once.
            if (now.attempt !== attempt || now.failure) return now
            const wasHealthy = at - (now.drawnAt ?? at) > HEALTHY_MS
            const losses = wasHealthy ? 1 : now.losses + 1
            return fault === 'lost' && losses < MAX_LOSSES
                ? loading(attempt + 1, losses)
                : { ...now, failure: { fault, message } }
        })
    }
    const onEvent = useEffectEvent((event: GlobeEvent) => {
        if (event.type === 'time') onTime(event.t, event.serial)
        else if (event.type === 'fault') onFault(event.fault, event.message)
        else setState(now => ({ ...now, drawnAt: Date.now() }))
    })
    const currentView = useEffectEvent(() => ({
        dark,
        ground,
        ink,
        camera,
        framing,
        speed: isPlaying ? speed : 0,
        seek: { serial, t },
        lineUp,
    }))

    useEffect(() => {
        const opened = new GlobeSession(
            runtime.elevation,
            content,
            currentView(),
            text => ref.current?.postMessage(text),
            event => onEvent(event),
        )
        session.current = opened
        return () => opened.close()
        // eslint-disable-next-line react-hooks/exhaustive-deps -- effect events are no dependencies.
    }, [content, attempt])
    useEffect(
        () => session.current?.show(currentView()),
        // eslint-disable-next-line react-hooks/exhaustive-deps -- not `t`, which comes from the page.
        [dark, ground, ink, camera, framing, isPlaying, speed, serial, lineUp],
    )

    return {
        attempt,
        failure,
        isDrawn: drawnAt !== null,
        retry: () => setState(loading(attempt + 1)),
        frame: {
            ref,
            uri: content.pageUri,
            onMessage: text => session.current?.receive(text),
            onFault,
        },
    }
}
