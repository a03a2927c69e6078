import type { Flight } from '@vario/types/book'
import type { FlightReview } from '@vario/hooks/book-queries/use-flight-review'
import { SVG_FONT } from '@vario/theme/svg-font'
import { darkPalette } from '@vario/theme/palettes'
import { durationText } from '@vario/utils/time-text'
import { useUnits } from '@vario/hooks/reads/preferences'
import { PICTURE, layOutPicture } from '@vario/utils/picture-layout'
import React, { useMemo } from 'react'
import {
    SCORED_AS_NAMES,
    hasDistance,
    placeText,
    whenText,
} from '@vario/utils/flight-text'
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg'

interface FlightPictureProps {
    ref: React.Ref<Svg>
    flight: Flight
    review: FlightReview
    width: number
}

/** The picture looks the same to all who get it, whatever the sender's theme. */
const { ground, panel, ink, inkSoft, accent, second } = darkPalette
const { margin } = PICTURE

/** Text in a drawing does not wrap, and with a control character it is no XML, from which a browser makes the picture. */
const cut = (text: string, most: number): string => {
    const letters = [...text.replace(/[^!-~\u00a1-\ufffd]+/g, ' ')]
    return letters.length > most
        ? `${letters.slice(0, most - 1).join('')}…`
        : letters.join('')
}

/** A flight on one card, to share: its track, its heights and its figures. */
const FlightPicture: React.FC<FlightPictureProps> = ({
    ref,
    flight,
    review,
    width,
}) => {
    const { altitude, climb, distance } = useUnits()
    const { profile, score } = review
    const layout = useMemo(
        () =>
            layOutPicture(
                profile,
                (score?.best && score.routes[score.best]) ?? null,
            ),
        [profile, score],
    )
    const isScored = hasDistance(flight)
    const figures = [
        [
            distance.text(isScored ? flight.scoredKm : null),
            isScored ? SCORED_AS_NAMES[flight.scoredAs] : 'Distance',
        ],
        [durationText(flight.durationS), 'Airtime'],
        [altitude.text(flight.maxAltM), 'Highest'],
        [climb.text(flight.maxClimbMs), 'Best climb'],
    ]
    const line = (
        text: string,
        x: number,
        y: number,
        fontSize: number,
        fill: string,
        isBold = false,
    ): React.ReactElement => (
        <Text
            {...{ x, y, fontSize, fill }}
            fontFamily={SVG_FONT}
            fontWeight={isBold ? '700' : '400'}>
            {text}
        </Text>
    )
    const who = [flight.pilot, flight.glider].filter(Boolean).join(' · ')
    return (
        <Svg
            ref={ref}
            width={width}
            height={(width * PICTURE.height) / PICTURE.width}
            viewBox={`0 0 ${PICTURE.width} ${PICTURE.height}`}>
            <Rect width={PICTURE.width} height={PICTURE.height} fill={ground} />
            {line(
                cut(
                    `${flight.origin === 'replay' ? 'Replay: ' : ''}${placeText(flight)}`,
                    26,
                ),
                margin,
                38,
                21,
                accent,
                true,
            )}
            {line(whenText(flight, 'D MMMM YYYY, HH:mm'), margin, 57, 12, ink)}
            {line(cut(who, 50), margin, 73, 12, inkSoft)}
            <Path
                d={layout.route}
                fill="none"
                stroke={inkSoft}
                strokeWidth={0.8}
                strokeDasharray={[3, 3]}
            />
            {layout.track.map(({ color, path }) => (
                <Path
                    key={color}
                    d={path}
                    fill="none"
                    stroke={color}
                    strokeWidth={1.8}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            ))}
            <Circle
                cx={layout.takeoff[0]}
                cy={layout.takeoff[1]}
                r={4}
                fill={ink}
                stroke={ground}
            />
            <Path d={layout.heights} fill={second} opacity={0.3} />
            <Rect
                y={PICTURE.figuresY}
                width={PICTURE.width}
                height={PICTURE.height - PICTURE.figuresY}
                fill={panel}
            />
            {figures.map(([value, label], i) => {
                const x =
                    margin +
                    (i * (PICTURE.width - 1.5 * margin)) / figures.length
                return (
                    <React.Fragment key={i}>
                        {line(
                            value,
                            x,
                            PICTURE.figuresY + 28,
                            value.length > 9 ? 12 : 15,
                            i === 0 ? accent : ink,
                            true,
                        )}
                        {line(label, x, PICTURE.figuresY + 43, 10, inkSoft)}
                    </React.Fragment>
                )
            })}
        </Svg>
    )
}

export default FlightPicture
