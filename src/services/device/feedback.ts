import { Linking } from 'react-native'
import { phone } from '@vario/services/device/phone'

/** Opens a mail to the publisher's address, or with the address left blank where none was set. */
export const composeFeedback = async (): Promise<void> => {
    const { appVersion, model } = phone.describe()
    const subject = encodeURIComponent(`Vario Flight ${appVersion} feedback`)
    const body = encodeURIComponent(
        `\r\n\r\nApp version: ${appVersion}\r\nDevice: ${model}`,
    )
    try {
        await Linking.openURL(
            `mailto:${process.env.EXPO_PUBLIC_FEEDBACK_EMAIL ?? ''}?subject=${subject}&body=${body}`,
        )
    } catch (cause) {
        throw new Error('No mail app is set up on this device.', { cause })
    }
}
