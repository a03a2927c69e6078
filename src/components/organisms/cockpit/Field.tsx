import { FIELDS } from './fields'
import React from 'react'
import Instrument, {
    type CellProps,
    type Readout,
} from '@vario/components/atoms/Instrument'

interface FieldProps extends CellProps {
    /** A key of `FIELDS`. Any other leaves its place to the neighbours. */
    id: string
}

const ReadField: React.FC<CellProps & { useReadout: () => Readout }> = ({
    useReadout,
    leading,
    style,
}) => <Instrument {...useReadout()} leading={leading} style={style} />

const Field: React.FC<FieldProps> = ({ id, ...cell }) => {
    if (!Object.hasOwn(FIELDS, id)) return null
    const entry = FIELDS[id]
    // The key gives each entry's hooks a component of their own.
    return 'Cell' in entry ? (
        <entry.Cell {...cell} />
    ) : (
        <ReadField key={id} useReadout={entry.useReadout} {...cell} />
    )
}

export default React.memo(Field)
