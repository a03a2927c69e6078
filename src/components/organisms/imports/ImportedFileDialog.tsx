import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import type { ImportedFile } from '@vario/types/aero'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'
import { contentsText } from '@vario/utils/aero-text'
import { messageOf } from '@vario/utils/errors'
import { space } from '@vario/theme'
import { useImportProblems } from '@vario/hooks/reads/aero'
import { FlatList, StyleSheet, View } from 'react-native'

interface ImportedFileDialogProps {
    file: ImportedFile
    /** While another file is being read. */
    busy: boolean
    onReplace: () => void
    onRemove: () => void
    onClose: () => void
}

const styles = StyleSheet.create({
    list: { flexGrow: 0 },
    problem: { paddingVertical: space.xs },
})

/** An imported file's problems, each with its line, and the ways to replace or remove it. */
const ImportedFileDialog: React.FC<ImportedFileDialogProps> = ({
    file,
    busy,
    onReplace,
    onRemove,
    onClose,
}) => {
    const { data, error } = useImportProblems(file)
    return (
        <Popup
            visible
            scroll={false}
            title={file.name}
            onClose={onClose}
            actions={
                <>
                    <ActionButton
                        kind="plain"
                        destructive
                        label="Remove"
                        disabled={busy}
                        onPress={onRemove}
                    />
                    <ActionButton
                        kind="plain"
                        label="Replace"
                        disabled={busy}
                        onPress={onReplace}
                    />
                    <ActionButton
                        kind="plain"
                        label="Close"
                        onPress={onClose}
                    />
                </>
            }>
            <Copy variant="strong">{contentsText(file)}</Copy>
            {error ? (
                <Copy tone="danger">
                    The list of problems cannot be shown: {messageOf(error)}.
                </Copy>
            ) : null}
            <FlatList
                style={styles.list}
                data={data}
                renderItem={({ item }) => (
                    <View style={styles.problem}>
                        <Copy variant="label">Line {item.line}</Copy>
                        <Copy>{item.message}</Copy>
                    </View>
                )}
            />
        </Popup>
    )
}

export default ImportedFileDialog
