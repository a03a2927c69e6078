import type { StoreState } from '@vario/store'
import { useSelector } from 'react-redux'

/** A part of what the services publish in flight. The component renders when it changes, four times a second at most. */
export const useReading = useSelector.withTypes<StoreState>()
