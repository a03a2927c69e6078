import Copy from '@vario/components/atoms/Copy'
import Placard from '@vario/components/molecules/common/Placard'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'
import { space } from '@vario/theme'
import { FlatList, StyleSheet } from 'react-native'
import { type LicenceName, useLicence } from '@vario/hooks/use-licence'

interface LicenceDialogProps {
    title: string
    licence: LicenceName
    onClose: () => void
}

const HEADING = /^#+ /

const styles = StyleSheet.create({ paragraphs: { gap: space.s } })

const LicenceDialog: React.FC<LicenceDialogProps> = ({
    title,
    licence,
    onClose,
}) => {
    const { data, error } = useLicence(licence)
    return (
        <Popup visible scroll={false} title={title} onClose={onClose}>
            <FlatList
                tabIndex={0}
                data={data}
                contentContainerStyle={styles.paragraphs}
                ListEmptyComponent={
                    <Placard
                        state={error ? 'error' : 'loading'}
                        message={error?.message ?? 'Loading…'}
                    />
                }
                renderItem={({ item }) => (
                    <Copy
                        variant={HEADING.test(item) ? 'strong' : 'caption'}
                        tone="ink">
                        {item.replace(HEADING, '')}
                    </Copy>
                )}
            />
        </Popup>
    )
}

export default LicenceDialog
