import type { Reading } from '@vario/services/data/cockpit/readings'
import type { StoreState } from '@vario/store'
import { useSelector } from 'react-redux'

/** A service's reading, or the part of it that `pick` takes; the component renders only when that changes. */
export const useReading = <Value, Part = Value>(
    reading: Reading<Value>,
    pick: (value: Value) => Part = value => value as unknown as Part,
): Part =>
    useSelector(({ readings }: StoreState) =>
        pick(
            reading.key in readings
                ? (readings[reading.key] as Value)
                : reading.get(),
        ),
    )
