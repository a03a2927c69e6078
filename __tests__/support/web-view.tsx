import { View } from 'react-native'
import React, { useImperativeHandle } from 'react'

/** All that the app has posted to any page. */
export const posted: string[] = []

export const WebView: React.FC<{ ref: React.Ref<object> }> = ({
    ref,
    ...props
}) => {
    useImperativeHandle(ref, () => ({
        postMessage: (text: string) => posted.push(text),
    }))
    return <View testID="web-view" {...props} />
}
