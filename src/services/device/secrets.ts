import 'react-native-get-random-values'
import EncryptedStorage from 'react-native-encrypted-storage'

/** From the system's secure generator. */
export const randomBytes = (count: number): Uint8Array =>
    crypto.getRandomValues(new Uint8Array(count))

/** From the Keychain, or Android's encrypted preferences. */
export const readSecret = async (name: string): Promise<string | null> =>
    (await EncryptedStorage.getItem(name)) ?? null

export const writeSecret = (name: string, text: string): Promise<void> =>
    EncryptedStorage.setItem(name, text)
