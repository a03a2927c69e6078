import { runtime } from '@vario/services/data/instance'
import { usePickOfKind } from '@vario/hooks/import-actions/use-pick-of-kind'
import {
    type ToneImport,
    importToneFile,
} from '@vario/services/data/sound/tone-files'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useImportTones = (): UseMutationResult<
    ToneImport | null,
    Error,
    void
> => {
    const pick = usePickOfKind('tones', { multiple: false })
    return useMutation({
        mutationFn: async () => {
            const [file] = await pick()
            return file ? importToneFile(runtime.settings, file) : null
        },
    })
}
