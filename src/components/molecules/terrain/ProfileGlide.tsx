import type { GlideSection } from '@vario/engine/terrain/outlook'
import HaloPath from '@vario/components/atoms/HaloPath'
import HaloText from '@vario/components/atoms/HaloText'
import { Path } from 'react-native-svg'
import type { ProfileScale } from '@vario/utils/profile-scale'
import React from 'react'
import { useMapColors } from '@vario/theme/map-colors'
import { usePalette } from '@vario/theme'
import { useUnits } from '@vario/hooks/reads/preferences'
import { lineThrough, ringAt } from '@vario/utils/svg-line'
import { roughUnless, signed, verdictWords } from '@vario/utils/glide-words'

interface ProfileGlideProps {
    section: GlideSection
    scale: ProfileScale
    marginM: number
}

/** Keeps a near crest's label clear of the pilot's and the scale's. */
const CREST_LABEL_FROM = 135
/** About half of that label's width. */
const CREST_LABEL_HALF = 48

/** The glide over a profile: its line and margin, the crest that matters, and how it ends. */
const ProfileGlide: React.FC<ProfileGlideProps> = ({
    section,
    scale,
    marginM,
}) => {
    const { pilot, ratio, end, glide, flown, ridge, closest, lengthM } = section
    const { x, y, right, lowM } = scale
    const palette = usePalette()
    const { accent, panel, ink, danger, caution } = palette
    const targetColor = useMapColors().target
    const units = useUnits()
    const heightAt = (atM: number): number =>
        atM > 0 ? pilot.altitudeM - atM / ratio : pilot.altitudeM
    const pointAt = (atM: number, lowerM = 0): number[] => [
        x(atM),
        y(heightAt(atM) - lowerM),
    ]
    const wantedM = Math.min(
        glide?.distanceM ?? ridge?.atM ?? end?.atM ?? lengthM,
        lengthM,
        (pilot.altitudeM - lowM) * ratio,
    )
    const flownM = Math.min(wantedM, end?.atM ?? Infinity)
    const [endX, endY] = pointAt(flownM)
    const crest = ridge ?? closest
    const crestColor = ridge
        ? danger
        : crest && (!crest.certain || crest.clearanceM < marginM)
          ? caution
          : ink
    const labelY = crest ? y(crest.elevM) + (ridge ? -8 : 20) : 0
    const labelEdge = CREST_LABEL_FROM - CREST_LABEL_HALF
    const arrives =
        glide &&
        glide.blockedAtM === null &&
        glide.arrivalM !== null &&
        glide.arrivalM >= 0
    const targetY =
        glide && glide.distanceM <= lengthM && glide.targetElevM !== null
            ? y(glide.targetElevM)
            : null
    const targetX = x(glide?.distanceM ?? 0)

    return (
        <>
            <Path
                d={lineThrough([
                    ...pointAt(0),
                    ...pointAt(flownM),
                    ...pointAt(flownM, marginM),
                    ...pointAt(0, marginM),
                ])}
                fill={accent}
                fillOpacity={0.16}
            />
            {flown && (
                <HaloPath
                    d={lineThrough([
                        ...pointAt(0),
                        x(flown.lengthM),
                        y(pilot.altitudeM - flown.lengthM / flown.ratio),
                    ])}
                    color={ink}

                    width={1.5}
                    dash={[6, 5]}
                />
            )}
            {wantedM > flownM && (
                <HaloPath
                    d={lineThrough([endX, endY, ...pointAt(wantedM)])}
                    color={danger}

                    dash={[2, 5]}
                />
            )}
            <HaloPath
                d={lineThrough([...pointAt(0), endX, endY])}
                color={accent}
                halo={panel}
                width={3}
            />
            <HaloPath
                d={ringAt(x(0), y(pilot.altitudeM), 5)}
                color={accent}
                halo={panel}
                filled
            />
            <HaloText
                x={x(0) - 6}
                y={y(pilot.altitudeM) - 12}
                anchor="start"
                text={units.altitude.text(pilot.altitudeM)}
                color={ink}
                halo={panel}
            />
            {crest && (
                <>
                    <HaloPath
                        d={lineThrough([
                            ...pointAt(crest.atM),
                            x(crest.atM),
                            y(crest.elevM),
                            // A label that was moved aside may stand over another crest.
                            ...(x(crest.atM) < labelEdge
                                ? [labelEdge, labelY - 4]
                                : []),
                        ])}
                        color={crestColor}
                        halo={panel}
                    />
                    <HaloText
                        x={Math.max(x(crest.atM), CREST_LABEL_FROM)}
                        y={labelY}
                        within={right}
                        text={`Ridge ${roughUnless(crest.certain, signed(units.altitude.text(crest.clearanceM)))}`}
                        color={crestColor}
                        halo={panel}
                    />
                </>
            )}
            {end && end.atM <= flownM && (
                <>
                    <HaloPath
                        d={ringAt(endX, endY, 4)}
                        color={glide ? danger : accent}
                        halo={panel}
                        filled={end.certain}
                    />
                    <HaloText
                        x={endX}
                        y={endY + 24}
                        within={right}
                        text={roughUnless(
                            end.certain,
                            units.distance.text(end.atM / 1000),
                        )}
                        color={glide ? danger : accent}
                        halo={panel}
                    />
                </>
            )}
            {targetY !== null && (
                <>
                    {arrives && (
                        <HaloPath
                            d={`M${targetX} ${targetY}V${endY}`}
                            color={targetColor}

                            width={1.5}
                            dash={[2, 4]}
                        />
                    )}
                    <HaloPath
                        d={`M${targetX} ${targetY}v-24l14 6l-14 6`}
                        color={targetColor}
                        halo={panel}
                        filled
                    />
                </>
            )}
            {arrives && targetY !== null && (
                <HaloText
                    x={endX + 14}
                    y={Math.min(endY, targetY - 18) - 14}
                    size={17}
                    within={right}
                    text={signed(units.altitude.text(glide.arrivalM))}
                    color={palette[verdictWords(glide, units).tone]}
                    halo={panel}
                />
            )}
        </>
    )
}

export default ProfileGlide
