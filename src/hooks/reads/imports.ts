import { runtime } from '@vario/services/data/instance'
import { useWatched } from '@vario/hooks/use-watched'
import type {
    ImportOutcome,
    ImportStep,
    ReplaceAnswer,
    ReplaceQuestion,
} from '@vario/types/imports'

const { importer } = runtime

export const useImportStep = (): [
    step: ImportStep | null,
    cancel: () => void,
] => [useWatched(importer.step), importer.cancel]

export const useReplaceQuestion = (): [
    question: ReplaceQuestion | null,
    answer: (answer: ReplaceAnswer) => void,
] => [useWatched(importer.question), importer.answer]

export const useImportOutcomes = (): readonly ImportOutcome[] =>
    useWatched(importer.outcomes)
