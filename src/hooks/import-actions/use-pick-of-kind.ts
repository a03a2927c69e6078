import type { FileKind } from '@vario/formats/identify'
import type { InputFile } from '@vario/types/files'
import { pickFiles } from '@vario/services/device/file-picker'
import { runtime } from '@vario/services/data/instance'
import { sortFiles } from '@vario/services/data/importer/sort-files'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'

/** The picker of a screen that imports one kind itself. Files of any other kind are imported too, on Data import. */
export const usePickOfKind = (
    kind: FileKind,
    options: { multiple: boolean },
): (() => Promise<InputFile[]>) => {
    const navigation = useAppNavigation()
    return async () => {
        const { own, others } = await sortFiles(kind, await pickFiles(options))
        if (others.length === 0) return own
        // A mixed pick goes there whole, so that it has one report.
        void runtime.importer.take([...others, ...own])
        navigation.navigate('DataImport')
        return []
    }
}
