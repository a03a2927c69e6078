import type { ImportedFile } from '@vario/types/aero'
import { JobAborted } from '@vario/services/core/jobs'
import { messageOf } from '@vario/utils/errors'
import { pickFiles } from '@vario/services/device/file-picker'
import { runtime } from '@vario/services/data/instance'
import { useMutation } from '@tanstack/react-query'
import { useRef, useState } from 'react'

export type ImportOutcome = { file: ImportedFile } | { refusal: string }

export interface DataImport {
    /** Opens the picker. */
    start(replacing?: ImportedFile): void
    cancel(): void
    progress: { name: string; done: number } | null
    /** Of the files picked last. */
    outcomes: ImportOutcome[]
}

export const useImportData = (): DataImport => {
    const [progress, setProgress] = useState<DataImport['progress']>(null)
    const running = useRef<AbortController>(null)
    const { mutate, data } = useMutation({
        mutationFn: async (replacing: ImportedFile | undefined) => {
            const picked = await pickFiles({ multiple: !replacing })
            const { signal } = (running.current = new AbortController())
            const outcomes: ImportOutcome[] = []
            for (const file of picked) {
                const onProgress = (done: number): void =>
                    setProgress({ name: file.name, done })
                onProgress(0)
                try {
                    outcomes.push({
                        file: await runtime.dataFiles.add(file, {
                            replacing,
                            onProgress,
                            signal,
                        }),
                    })
                } catch (error) {
                    if (error instanceof JobAborted) break
                    outcomes.push({ refusal: messageOf(error) })
                }
            }
            return outcomes
        },
        onSettled: () => setProgress(null),
    })
    return {
        start: replacing => mutate(replacing),
        cancel: () => running.current?.abort(),
        progress,
        outcomes: data ?? [],
    }
}
