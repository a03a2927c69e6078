import type { ImportReport } from './book'
import type { RestoreReport } from './backup'
import type { DataKind, ImportedFile } from './aero'

export type ImportOutcome =
    | { kind: 'data'; file: ImportedFile; replaced: ImportedFile | null }
    | { kind: 'terrain'; tiles: string[] }
    | { kind: 'flights'; report: ImportReport }
    | { kind: 'tones'; name: string; notes: string[] }
    | { kind: 'backup'; report: RestoreReport }
    | { kind: 'refusal'; message: string }

/** A file has been read, and the pilot decides what becomes of the one that it seems to follow. */
export interface ReplaceQuestion {
    name: string
    kind: DataKind
    count: number
    old: ImportedFile
    /** The new one has so few records that its download may have been cut short. */
    hasFarFewer: boolean
}

export type ReplaceAnswer = 'replace' | 'keepBoth' | 'keepOld'

export interface ImportStep {
    label: string
    /** From 0 to 1. */
    share: number
}
