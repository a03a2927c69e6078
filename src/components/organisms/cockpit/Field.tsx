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

/** The key gives each entry's hooks a component of their own. */
const Field: React.FC<FieldProps> = ({ id, ...cell }) =>
    Object.hasOwn(FIELDS, id) && (
        <ReadField key={id} useReadout={FIELDS[id].useReadout} {...cell} />
    )

export default React.memo(Field)
