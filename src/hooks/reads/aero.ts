import type { AeroLibrary } from '@vario/services/data/imports/library'
import type { ImportedFile } from '@vario/types/aero'
import type { ParseProblem } from '@vario/types/files'
import type { ZoneOff } from '@vario/models/settings/airspace'
import { runtime } from '@vario/services/data/instance'
import { stillOff } from '@vario/services/data/airspace/switches'
import { useWatched } from '@vario/hooks/use-watched'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'

export const useAeroLibrary = (): AeroLibrary =>
    useWatched(runtime.library.contents)

export const useImportedFiles = (): ImportedFile[] =>
    useWatched(runtime.settings.importedFiles)

export const useHiddenClasses = (): string[] =>
    useWatched(runtime.settings.hiddenAirspaceClasses)

export const useZonesOff = (): ZoneOff[] =>
    stillOff(useWatched(runtime.settings.airspaceZonesOff))

export const useImportProblems = (
    file: ImportedFile,
): UseQueryResult<ParseProblem[]> =>
    useQuery({
        queryKey: ['importProblems', file.copy],
        queryFn: () => runtime.dataFiles.copies.readProblems(file.copy),
    })
