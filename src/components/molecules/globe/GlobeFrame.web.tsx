import type { GlobeFrameProps } from '@vario/hooks/globe-view/use-globe-page'
import React, { useEffect, useImperativeHandle, useRef } from 'react'

const FILL = { flex: 1, width: '100%', minHeight: 0, border: 0 }

/** The sandbox keeps the page from the app's storage. It leaves the page no origin, hence `*`. */
const GlobeFrame: React.FC<GlobeFrameProps> = ({ ref, uri, onMessage }) => {
    const frame = useRef<HTMLIFrameElement>(null)
    useImperativeHandle(ref, () => ({
        postMessage: text =>
            frame.current?.contentWindow?.postMessage(text, '*'),
    }))
    useEffect(() => {
        const listener = ({ source, data }: MessageEvent): void => {
            if (source === frame.current?.contentWindow) onMessage(data)
        }
        window.addEventListener('message', listener)
        return () => window.removeEventListener('message', listener)
    }, [onMessage])
    return (
        <iframe
            ref={frame}
            title="3D globe"
            src={uri}
            sandbox="allow-scripts"
            style={FILL}
        />
    )
}

export default GlobeFrame
