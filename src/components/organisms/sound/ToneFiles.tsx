import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import ListRow from '@vario/components/atoms/ListRow'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'
import TitledCard from '@vario/components/atoms/TitledCard'
import { useExportTones } from '@vario/hooks/sound-actions/use-export-tones'
import { useImportTones } from '@vario/hooks/sound-actions/use-import-tones'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { TONE_FORMATS, lossesOf } from '@vario/formats/tones/losses'
import type { ToneFormat, ToneRule } from '@vario/types/sound'

interface ToneFilesProps {
    /** Null while the form has an error. */
    rule: ToneRule | null
    /** Runs an action that replaces the edited profile, once the pilot agrees. */
    replace: (action: () => void) => void
}

const ToneFiles: React.FC<ToneFilesProps> = ({ rule, replace }) => {
    const tell = useSnackbar()
    const importing = useImportTones()
    const exporting = useExportTones()
    const notes = importing.data?.notes ?? []

    const importFile = (): void =>
        importing.mutate(undefined, {
            onSuccess: result =>
                result &&
                tell(
                    `Imported ${result.profile.name}: ${result.profile.points.length} points`,
                ),
        })
    const detailOf = (format: ToneFormat, what: string): string =>
        `${what} It cannot hold ${TONE_FORMATS[format].lacks} or the volumes.`
    const exportAs = (format: ToneFormat): void =>
        rule
            ? exporting.mutate(
                  { rule, format },
                  {
                      onSuccess: () =>
                          tell(`Exported without ${lossesOf(format, rule)}`),
                  },
              )
            : tell('Correct the marked fields first')

    return (
        <TitledCard title="Tone files" flush>
            <ListRow
                icon="file-import-outline"
                title="Import a tone file"
                detail="XC Tracer or SkyDrop"
                onPress={() => replace(importFile)}
            />
            <ListRow
                icon="file-export-outline"
                title="Export for XC Tracer"
                detail={detailOf(
                    'xctracer',
                    '12 tones, to paste into its configuration file.',
                )}
                onPress={() => exportAs('xctracer')}
            />
            <ListRow
                icon="file-export-outline"
                title="Export for SkyDrop"
                detail={detailOf(
                    'skydrop',
                    'audioprofile.json, for its configurator.',
                )}
                onPress={() => exportAs('skydrop')}
            />
            <Popup
                visible={notes.length > 0}
                title="Imported with changes"
                onClose={importing.reset}
                actions={<ActionButton label="OK" onPress={importing.reset} />}>
                {notes.map(note => (
                    <Copy key={note}>{note}</Copy>
                ))}
            </Popup>
        </TitledCard>
    )
}

export default ToneFiles
