import type { GlobeFrameProps } from '@vario/hooks/globe-view/use-globe-page'
import { WebView } from 'react-native-webview'
import React, { useImperativeHandle, useRef } from 'react'

/** Every address comes to `onShouldStartLoadWithRequest`: one outside this list would open in the phone's browser. */
const ALL_ORIGINS = ['*']

/** The globe's page. It is one file, so it is given no access to others from script. */
const GlobeFrame: React.FC<GlobeFrameProps> = ({
    ref,
    uri,
    onMessage,
    onFault,
}) => {
    const webView = useRef<WebView>(null)
    useImperativeHandle(ref, () => ({
        postMessage: text => webView.current?.postMessage(text),
    }))
    const onDeath = (): void => onFault('lost', '')
    return (
        <WebView
            ref={webView}
            source={{ uri }}
            originWhitelist={ALL_ORIGINS}
            allowFileAccess
            allowingReadAccessToURL={uri}
            scrollEnabled={false}
            bounces={false}
            overScrollMode="never"
            setBuiltInZoomControls={false}
            onShouldStartLoadWithRequest={({ url }) =>
                url.startsWith('file://')
            }
            onMessage={event => onMessage(event.nativeEvent.data)}
            onError={event => onFault('error', event.nativeEvent.description)}
            onRenderProcessGone={onDeath}
            onContentProcessDidTerminate={onDeath}
        />
    )
}

export default GlobeFrame
