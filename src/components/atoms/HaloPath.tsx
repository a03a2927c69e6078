import { Path } from 'react-native-svg'
import React from 'react'

interface HaloPathProps {
    d: string
    color: string
    halo?: string
    width?: number
    dash?: [number, number]
    filled?: boolean
}

/** A line in a drawing, with an outline that lifts it off whatever is behind. */
const HaloPath: React.FC<HaloPathProps> = ({
    d,
    color,
    halo,
    width = 2,
    dash,
    filled,
}) => {
    const common = {
        d,
        strokeDasharray: dash,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
    } as const
    return (
        <>
            {halo && (
                <Path
                    {...common}
                    fill="none"
                    stroke={halo}
                    strokeWidth={width + 2.5}
                    strokeOpacity={0.8}
                />
            )}
            <Path
                {...common}
                fill={filled ? color : 'none'}
                stroke={color}
                strokeWidth={width}
            />
        </>
    )
}

export default HaloPath
