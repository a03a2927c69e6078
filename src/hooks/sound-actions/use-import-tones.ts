import { pickFiles } from '@vario/services/device/file-picker'
import { runtime } from '@vario/services/data/instance'
import {
    type ToneImport,
    importToneFile,
} from '@vario/services/data/sound/tone-files'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useImportTones = (): UseMutationResult<
    ToneImport | null,
    Error,
    void
> =>
    useMutation({
        mutationFn: async () => {
            const [file] = await pickFiles({ multiple: false })
            return file ? importToneFile(runtime.settings, file) : null
        },
    })
