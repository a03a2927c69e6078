import React, { createContext, useContext } from 'react'

/** What changes each second in an instrument. It passes by the views, so that none of them is rendered again for it. */
export const ShownContext = createContext<{
    value: string
    note?: string
    turnDeg?: number | null
}>({ value: '' })

/** Stands inside a `Text`. */
const ShownText: React.FC<{ part: 'value' | 'note' }> = ({ part }) =>
    useContext(ShownContext)[part]

export default ShownText
