import type { ImportedFile } from '@vario/types/aero'
import type { ParseProblem } from '@vario/types/files'
import { hiddenClasses } from '@vario/services/data/airspace/classes'
import { useSetting } from '@vario/hooks/use-setting'
import { useSyncExternalStore } from 'react'
import {
    type AeroLibrary,
    aeroLibrary,
    libraryRevision,
} from '@vario/services/data/airspace/library'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'
import {
    importedFiles,
    problemsOf,
} from '@vario/services/data/airspace/imports'

export const useAeroLibrary = (): AeroLibrary =>
    useSyncExternalStore(libraryRevision.watch, aeroLibrary)

export const useImportedFiles = (): ImportedFile[] => useSetting(importedFiles)

export const useHiddenClasses = (): string[] => useSetting(hiddenClasses)

export const useImportProblems = (
    file: ImportedFile,
): UseQueryResult<ParseProblem[]> =>
    useQuery({
        queryKey: ['importProblems', file.copy],
        queryFn: () => problemsOf(file),
    })
