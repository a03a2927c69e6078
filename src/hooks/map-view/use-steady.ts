import { useRef } from 'react'

/** The value of an earlier render, for as long as it `serves` in place of the new one. */
export const useSteady = <Value>(
    value: Value,
    serves: (kept: Value) => boolean,
): Value => {
    const kept = useRef(value)
    if (kept.current !== value && !serves(kept.current)) kept.current = value
    return kept.current
}
