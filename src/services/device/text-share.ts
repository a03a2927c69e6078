import Clipboard from '@react-native-clipboard/clipboard'
import { Share } from 'react-native'

export const canShareText: boolean = true

export const copyText = async (text: string): Promise<void> =>
    Clipboard.setString(text)

export const shareText = async (message: string): Promise<void> =>
    void (await Share.share({ message }))
