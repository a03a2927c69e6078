import { Linking } from 'react-native'
import type { LoggedFault } from '@vario/services/local/fault-log'
import { phone } from './phone'

/** Opens a mail to the publisher's address, or with the address left blank where none was set. */
export const composeFeedback = async (
    faults: readonly LoggedFault[],
): Promise<void> => {
    const { appVersion, model } = phone.describe()
    const subject = encodeURIComponent(`Vario Flight ${appVersion} feedback`)
    const log = faults.map(({ at, text }) => `\n\n${at}\n${text}`).join('')
    const body = encodeURIComponent(
        `\n\nApp version: ${appVersion}\nDevice: ${model}${log}`.replaceAll(
            '\n',
            '\r\n',
        ),
    )
    try {
        await Linking.openURL(
            `mailto:${process.env.EXPO_PUBLIC_FEEDBACK_EMAIL ?? ''}?subject=${subject}&body=${body}`,
        )
    } catch (cause) {
        throw new Error('No mail app is set up on this device.', { cause })
    }
}
