import type { ImportedFile } from '@vario/types/aero'

type Named = Pick<ImportedFile, 'name' | 'kind'>

/** Browsers save a second download as "france (1).txt". */
const titleOf = (name: string): string =>
    name.toLowerCase().replace(/ ?\(\d+\)(?=\.\w+$|$)/, '')

export const isEditionOf = (one: Named, other: Named): boolean =>
    one.kind === other.kind && titleOf(one.name) === titleOf(other.name)
