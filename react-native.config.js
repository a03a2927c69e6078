const { existsSync } = require('node:fs')
const { join } = require('node:path')

const FIREBASE_FILES = {
    android: 'android/app/google-services.json',
    ios: 'ios/VarioFlight/GoogleService-Info.plist',
}

// Firebase fails the build without its file, so it is linked only where the publisher has added one.
const platforms = Object.fromEntries(
    Object.entries(FIREBASE_FILES)
        .filter(([, file]) => !existsSync(join(__dirname, file)))
        .map(([platform]) => [platform, null]),
)

module.exports = {
    dependencies: {
        '@react-native-firebase/app': { platforms },
        '@react-native-firebase/crashlytics': { platforms },
    },
}
