import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

/** Long enough to read: a base, and so much for each character. */
const BASE_MS = 2500
const MS_PER_CHARACTER = 60

/** It has an end and not a duration, as each screen that it follows the pilot to shows it anew. */
interface Message {
    text: string
    endsT: number
}

const slice = createSlice({
    name: 'snackbar',
    initialState: null as Message | null,
    reducers: {
        snackbarShown: {
            prepare: (text: string) => ({
                payload: {
                    text,
                    endsT:
                        Date.now() + BASE_MS + MS_PER_CHARACTER * text.length,
                },
            }),
            reducer: (_state, { payload }: PayloadAction<Message>) => payload,
        },
        snackbarHidden: () => null,
    },
})

export const { snackbarShown, snackbarHidden } = slice.actions
export default slice.reducer
