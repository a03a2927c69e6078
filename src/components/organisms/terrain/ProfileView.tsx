import Copy from '@vario/components/atoms/Copy'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import Placard from '@vario/components/molecules/common/Placard'
import ProfileAirspace from '@vario/components/molecules/terrain/ProfileAirspace'
import ProfileGlide from '@vario/components/molecules/terrain/ProfileGlide'
import ProfileGround from '@vario/components/molecules/terrain/ProfileGround'
import type { Situation } from '@vario/engine/terrain/outlook'
import Svg from 'react-native-svg'
import { bearingText } from '@vario/utils/units'
import { scaleFor } from '@vario/utils/profile-scale'
import { useSection } from '@vario/hooks/terrain-view/use-section'
import { useSize } from '@vario/hooks/use-size'
import React, { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { space, touch } from '@vario/theme'

interface ProfileViewProps {
    situation: Situation
}

const BASES = { wind: 'in this wind', flown: 'as flown', calm: 'if calm' }

const styles = StyleSheet.create({
    fill: { flex: 1 },
    drawing: { position: 'absolute' },
    head: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: touch.flight,
        paddingLeft: space.m,
    },
})

/** The ground to the target or along the track, seen from the side. */
const ProfileView: React.FC<ProfileViewProps> = ({ situation }) => {
    const { target, trackDeg, wing } = situation
    const [size, onLayout] = useSize()
    const [prefersTrack, setPrefersTrack] = useState(false)
    const along = target && !prefersTrack ? 'target' : 'track'
    const section = useSection(situation, along)
    const scale = section && size.height > 0 ? scaleFor(section, size) : null
    const title =
        along === 'target' ? `Straight to ${target?.name}` : 'Along your track'

    return (
        <View style={styles.fill}>
            <View style={styles.head}>
                <View style={styles.fill}>
                    <Copy
                        variant="strong"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.3}>
                        {title}
                    </Copy>
                    {section && (
                        <Copy
                            variant="caption"
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.2}>
                            {`${bearingText(section.bearingDeg)} · ${section.ratio.toFixed(1)}:1 ${BASES[section.basis]}`}
                            {section.flown &&
                                ` · flown ${section.flown.ratio.toFixed(1)}:1, dashed`}
                        </Copy>
                    )}
                </View>
                {target && (
                    <GlyphButton
                        icon="swap-horizontal"
                        size="flight"
                        label={
                            prefersTrack
                                ? 'Show the way to the target'
                                : 'Show the ground along the track'
                        }
                        onPress={() => setPrefersTrack(!prefersTrack)}
                    />
                )}
            </View>
            <View
                testID="terrain-profile"
                style={styles.fill}
                onLayout={onLayout}>
                {along === 'track' && trackDeg === null ? (
                    <Placard
                        icon="chart-areaspline"
                        message="The profile follows your track. Start moving, or choose a target."
                    />
                ) : (
                    section &&
                    scale && (
                        <Svg
                            {...size}
                            role="img"
                            aria-label={`Terrain profile. ${title}`}
                            style={styles.drawing}>
                            <ProfileAirspace
                                airspaces={section.airspaces}
                                scale={scale}
                            />
                            <ProfileGround section={section} scale={scale} />
                            <ProfileGlide
                                section={section}
                                scale={scale}
                                marginM={wing.marginM}
                            />
                        </Svg>
                    )
                )}
            </View>
        </View>
    )
}

export default ProfileView
