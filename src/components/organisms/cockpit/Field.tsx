import React from 'react'
import { FIELDS, type FieldReadout } from './fields'
import Instrument, { type CellProps } from '@vario/components/atoms/Instrument'

interface FieldProps extends CellProps {
    /** A key of `FIELDS`. Any other leaves its place to the neighbours. */
    id: string
}

const ReadField: React.FC<CellProps & { useReadout: () => FieldReadout }> = ({
    useReadout,
    leading,
    style,
}) => {
    const { dialog, ...readout } = useReadout()
    return (
        <>
            <Instrument {...readout} leading={leading} style={style} />
            {dialog}
        </>
    )
}

/** The key gives each entry's hooks a component of their own. */
const Field: React.FC<FieldProps> = ({ id, ...cell }) =>
    Object.hasOwn(FIELDS, id) && (
        <ReadField key={id} useReadout={FIELDS[id].useReadout} {...cell} />
    )

export default React.memo(Field)
