import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

/** The pilot has seen that a flight's notes and marks were damaged. */
export const useAcceptMarks = (): UseMutationResult<void, Error, string> =>
    useMutation({
        mutationFn: id => runtime.book.change(id, { mayLackMarks: false }),
    })
