import Glyph from '@vario/components/atoms/Glyph'
import type { Insets } from '@vario/types/scene'
import type { LatLon } from '@vario/types/geo'
import type { MapShape } from '@vario/types/map'
import SparedMap from '@vario/components/organisms/backup/SparedMap'
import { useFlightState } from '@vario/hooks/reads/flight'
import { useLayoutSize } from '@vario/hooks/use-size'
import { useMapColors } from '@vario/theme/map-colors'
import FlightScene, { type FlightSceneProps } from './FlightScene'
import PlaceCard, { type TappedPlace } from './PlaceCard'
import React, { useCallback, useState } from 'react'
import { StyleSheet, Text, View } from 'react-native'

type FlightMapProps = Partial<
    Pick<
        FlightSceneProps,
        'interactive' | 'covered' | 'spanM' | 'closesInOnThermals' | 'onZoom'
    >
>

/** About three minutes of glide each way. */
const CRUISE_SPAN_M = 4000
const UNCOVERED: Insets = { top: 0, right: 0, bottom: 0, left: 0 }

const styles = StyleSheet.create({
    map: { flex: 1, overflow: 'hidden' },
    waiting: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        padding: 8,
        pointerEvents: 'none',
    },
    waitingText: { fontSize: 15, fontWeight: '600', textAlign: 'center' },
})

/** The map that follows the pilot, with every layer of the flight. On an interactive one, a tap asks about a place. Children lie over it. */
const FlightMap: React.FC<React.PropsWithChildren<FlightMapProps>> = ({
    spanM = CRUISE_SPAN_M,
    closesInOnThermals = true,
    covered = UNCOVERED,
    interactive,
    onZoom,
    children,
}) => {
    const { ground, ink } = useMapColors()
    const [size, onLayout] = useLayoutSize()
    const lack = useFlightState(({ position, doubtfulFix }) =>
        position
            ? null
            : doubtfulFix
              ? 'GNSS doubtful'
              : 'Waiting for a position',
    )
    const [tapped, setTapped] = useState<TappedPlace | null>(null)
    const ask = useCallback(
        (at: LatLon, reachM: number, isLow: boolean) =>
            setTapped({ at, reachM, isLow }),
        [],
    )
    const dismiss = useCallback(() => setTapped(null), [])
    const mark: MapShape[] | undefined = tapped
        ? [
              {
                  id: 'tapped',
                  kind: 'marker',
                  at: tapped.at,
                  symbol: 'turnpoint',
                  color: ink,
              },
          ]
        : undefined

    return (
        <View
            testID="map"
            onLayout={onLayout}
            style={[styles.map, { backgroundColor: ground }]}>
            <SparedMap>
                {size && (
                    <FlightScene
                        {...{
                            size,
                            covered,
                            spanM,
                            closesInOnThermals,
                            interactive,
                            onZoom,
                        }}
                        onPress={interactive ? ask : undefined}
                        extraShapes={mark}
                    />
                )}
                {lack && (
                    <View
                        style={[
                            styles.waiting,
                            { backgroundColor: `${ground}b0` },
                        ]}>
                        <Glyph
                            name="crosshairs-question"
                            tone={lack === 'GNSS doubtful' ? 'caution' : 'ink'}
                        />
                        <Text
                            maxFontSizeMultiplier={1.3}
                            style={[styles.waitingText, { color: ink }]}>
                            {lack}
                        </Text>
                    </View>
                )}
            </SparedMap>
            {children}
            {tapped && (
                <PlaceCard place={tapped} covered={covered} onClose={dismiss} />
            )}
        </View>
    )
}

export default React.memo(FlightMap)
