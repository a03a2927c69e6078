import Copy from '@vario/components/atoms/Copy'
import React from 'react'
import { StyleSheet, View } from 'react-native'

interface PilotNameProps {
    name: string
    color: string
}

const styles = StyleSheet.create({
    name: { alignSelf: 'stretch', borderBottomWidth: 3 },
    text: { textAlign: 'center' },
})

/** A name over the colour of its track. */
const PilotName: React.FC<PilotNameProps> = ({ name, color }) => (
    <View style={[styles.name, { borderBottomColor: color }]}>
        <Copy
            variant="label"
            tone="ink"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={styles.text}>
            {name}
        </Copy>
    </View>
)

export default PilotName
