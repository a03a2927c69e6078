import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'

const MANIFEST = 'android/app/src/main/AndroidManifest.xml'
const PLIST = 'ios/VarioFlight/Info.plist'
const KOTLIN = 'android/app/src/main/java/org/varioflight/app'

/** Names that no compiler checks, each with the files that must agree on it. An upgrade of a library can change one. */
const SHARED_NAMES: Record<string, string[]> = {
    EXExpoAppSceneDelegate: [
        PLIST,
        'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
    ],
    NSLocationTemporaryUsageDescriptionDictionary: [
        PLIST,
        'node_modules/react-native-permissions/ios/LocationAccuracy/RNPermissionHandlerLocationAccuracy.mm',
    ],
    NSMicrophoneUsageDescription: [
        PLIST,
        'node_modules/react-native-audio-api/ios/audioapi/ios/system/AudioSessionManager.mm',
    ],
    disableAudioapiFFmpeg: [
        'android/gradle.properties',
        'node_modules/react-native-audio-api/android/build.gradle',
    ],
    DISABLE_AUDIOAPI_FFMPEG: [
        'ios/Podfile',
        'node_modules/react-native-audio-api/RNAudioAPI.podspec',
    ],
}

export const checkNames = (): string => {
    for (const [name, files] of Object.entries(SHARED_NAMES))
        for (const file of files)
            assert(
                readFileSync(file, 'utf8').includes(name),
                `${file} does not name ${name}`,
            )
    const classes = [
        ...readFileSync(MANIFEST, 'utf8').matchAll(
            /"(?:org\.varioflight\.app)?(\.[\w.]+)"/g,
        ),
    ].map(([, name]) => name)
    for (const name of classes)
        assert(
            existsSync(`${KOTLIN}${name.replaceAll('.', '/')}.kt`),
            `The manifest names ${name}, which does not exist`,
        )
    return `${Object.keys(SHARED_NAMES).length + classes.length} names agree`
}
