import ActionButton from '@vario/components/atoms/ActionButton'
import Confirmation from '@vario/components/molecules/common/Confirmation'
import Copy from '@vario/components/atoms/Copy'
import type { ImportedFile } from '@vario/types/aero'
import Popup from '@vario/components/atoms/Popup'
import { contentsText } from '@vario/utils/aero-text'
import { messageOf } from '@vario/utils/errors'
import { space } from '@vario/theme'
import { useImportFiles } from '@vario/hooks/import-actions/use-import-files'
import { useImportProblems } from '@vario/hooks/reads/aero'
import { useImportStep } from '@vario/hooks/reads/imports'
import { useRemoveDataFile } from '@vario/hooks/aero-actions/use-remove-data-file'
import { FlatList, StyleSheet, View } from 'react-native'
import React, { useState } from 'react'

interface ImportedFileDialogProps {
    file: ImportedFile
    onClose: () => void
}

const styles = StyleSheet.create({
    list: { flexGrow: 0 },
    problem: { paddingVertical: space.xs },
})

/** An imported file's problems, each with its line, and the ways to replace or remove it. */
const ImportedFileDialog: React.FC<ImportedFileDialogProps> = ({
    file,
    onClose,
}) => {
    const { data, error } = useImportProblems(file)
    const { mutate: replace } = useImportFiles()
    const { mutate: remove } = useRemoveDataFile()
    const busy = useImportStep()[0] !== null
    const [isRemoving, setRemoving] = useState(false)
    if (isRemoving)
        return (
            <Confirmation
                visible
                title={`Remove ${file.name}?`}
                message={
                    file.kind === 'waypoints'
                        ? 'Its waypoints and tasks go. Routes that you saved stay.'
                        : 'It will no longer be drawn, and will give no alerts.'
                }
                confirmLabel="Remove"
                destructive
                onConfirm={() => remove(file)}
                onClose={onClose}
            />
        )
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
                        onPress={() => setRemoving(true)}
                    />
                    <ActionButton
                        kind="plain"
                        label="Replace"
                        disabled={busy}
                        onPress={() => {
                            replace(file)
                            onClose()
                        }}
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
