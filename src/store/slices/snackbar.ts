import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
    name: 'snackbar',
    initialState: { text: null as string | null },
    reducers: {
        snackbarShown: (_state, { payload }: PayloadAction<string>) => ({
            text: payload,
        }),
        snackbarHidden: () => ({ text: null }),
    },
})

export const { snackbarShown, snackbarHidden } = slice.actions
export default slice.reducer
