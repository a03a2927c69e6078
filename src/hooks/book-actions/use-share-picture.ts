import type { Flight } from '@vario/types/book'
import { PICTURE } from '@vario/utils/picture-layout'
import type Svg from 'react-native-svg'
import { isDated } from '@vario/engine/book/totals'
import { localTime } from '@vario/utils/time-text'
import { shareFile } from '@vario/services/device/file-share'
import { toByteArray } from 'base64-js'
import { PixelRatio, Platform } from 'react-native'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

/** 1080 pixels wide. An iPhone takes the size in points. */
const SCALE = 3 / (Platform.OS === 'ios' ? PixelRatio.get() : 1)
/** The library reports no failure; it only never answers. */
const PATIENCE_MS = 20_000

const pngOf = (drawing: Svg): Promise<string> =>
    new Promise((resolve, reject) => {
        const timer = setTimeout(
            () => reject(new Error('The picture could not be made.')),
            PATIENCE_MS,
        )
        drawing.toDataURL(
            base64 => {
                clearTimeout(timer)
                resolve(base64)
            },
            {
                width: Math.round(PICTURE.width * SCALE),
                height: Math.round(PICTURE.height * SCALE),
            },
        )
    })

export const useSharePicture = ({
    startedAt,
    utcOffsetMin,
}: Flight): UseMutationResult<void, Error, Svg> =>
    useMutation({
        mutationFn: async (drawing: Svg) =>
            shareFile({
                name: `flight-${localTime(startedAt, utcOffsetMin).format(isDated({ startedAt }) ? 'YYYY-MM-DD-HHmm' : 'HHmm')}.png`,
                mimeType: 'image/png',
                bytes: toByteArray(await pngOf(drawing)),
            }),
        meta: { showsError: true },
    })
