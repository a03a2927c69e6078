import type { ArrowKind } from './Arrow'
import { DASH } from '@vario/utils/units'
import InstrumentFace from './InstrumentFace'
import { ShownContext } from './ShownText'
import type { Tone } from '@vario/theme'
import { figureLength } from '@vario/utils/figure-width'
import React, { useCallback, useMemo, useRef } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

/** What a cell of the flight screen says. */
export interface Readout {
    label: string
    /** A number from `useUnits`, or a dash. */
    value: string
    unit?: string
    tone?: Tone
    /** A short line under the value. */
    note?: string
    noteTone?: Tone
    /** Puts an arrow before the value, turned clockwise from the top by this much. */
    turnDeg?: number | null
    arrow?: ArrowKind
    arrowTone?: Tone
    /** The value's usual length, so that its size holds as it changes. */
    digits?: number
    onPress?: () => void
    /** Put on the value. */
    testID?: string
}

export interface CellProps {
    /** Lets the value outgrow those of the other cells. */
    leading?: boolean
    style?: StyleProp<ViewStyle>
}

/** A cell of the flight screen. It takes the room that it is given (flex: 1), and its value fills it. */
const Instrument: React.FC<Readout & CellProps> = props => {
    const { value, note, turnDeg = null, digits = 3, onPress } = props
    const shown = useMemo(
        () => ({ value, note, turnDeg }),
        [value, note, turnDeg],
    )
    const latestPress = useRef(onPress)
    latestPress.current = onPress
    const press = useCallback(() => latestPress.current?.(), [])

    return (
        <ShownContext.Provider value={shown}>
            <InstrumentFace
                label={props.label}
                unit={props.unit}
                length={value === DASH ? null : figureLength(value, digits)}
                tone={props.tone ?? 'ink'}
                noteLength={note?.length ?? 0}
                noteTone={props.noteTone ?? 'inkSoft'}
                arrow={turnDeg === null ? null : (props.arrow ?? 'turn')}
                arrowTone={props.arrowTone ?? 'accent'}
                leading={props.leading}
                onPress={onPress && press}
                style={props.style}
                testID={props.testID}
            />
        </ShownContext.Provider>
    )
}

export default React.memo(Instrument)
