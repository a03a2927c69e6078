import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import type { Flight } from '@vario/types/book'
import FlightPicture from '@vario/components/molecules/book/FlightPicture'
import type { FlightReview } from '@vario/hooks/book-queries/use-flight-review'
import Popup from '@vario/components/atoms/Popup'
import type Svg from 'react-native-svg'
import { View } from 'react-native'
import { messageOf } from '@vario/utils/errors'
import { summaryText } from '@vario/utils/flight-text'
import { useSharePicture } from '@vario/hooks/book-actions/use-share-picture'
import { useSize } from '@vario/hooks/use-size'
import { useUnits } from '@vario/hooks/reads/preferences'
import React, { useRef } from 'react'

interface PictureDialogProps {
    flight: Flight
    review: FlightReview
    onClose: () => void
}

/** Shows the picture before it is shared. */
const PictureDialog: React.FC<PictureDialogProps> = ({
    flight,
    review,
    onClose,
}) => {
    const drawing = useRef<Svg>(null)
    const share = useSharePicture(flight)
    const units = useUnits()
    const [{ width }, onLayout] = useSize()
    return (
        <Popup
            visible
            title="Share a picture"
            onClose={onClose}
            actions={
                <>
                    <ActionButton
                        kind="plain"
                        label="Cancel"
                        onPress={onClose}
                    />
                    <ActionButton
                        label="Share"
                        busy={share.isPending}
                        onPress={() =>
                            drawing.current &&
                            share.mutate(drawing.current, {
                                onSuccess: onClose,
                            })
                        }
                    />
                </>
            }>
            <View
                role="img"
                aria-label={summaryText(flight, units)}
                onLayout={onLayout}>
                {width > 0 && (
                    <FlightPicture
                        ref={drawing}
                        {...{ flight, review, width }}
                    />
                )}
            </View>
            {share.error && (
                <Copy tone="danger" role="alert">
                    {messageOf(share.error)}
                </Copy>
            )}
        </Popup>
    )
}

export default PictureDialog
