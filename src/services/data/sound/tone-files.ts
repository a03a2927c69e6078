import { mergeThresholds } from '@vario/formats/tones/imported'
import { pickFiles } from '@vario/services/device/file-picker'
import { readTones } from '@vario/formats/tones/read'
import { readWithinLimit } from '@vario/formats/limits'
import { shareFile } from '@vario/services/device/file-share'
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
import { writeSkyDrop } from '@vario/formats/tones/skydrop'
import { writeXcTracer } from '@vario/formats/tones/xctracer'
import type { SoundProfile, ToneFormat, ToneRule } from '@vario/types/sound'
import { activeProfileOf, saveProfile, soundSetting } from './settings'

export interface ToneImport {
    profile: SoundProfile
    notes: string[]
}

export interface ToneExport {
    rule: ToneRule
    format: ToneFormat
}

const EXPORTS = {
    // Not the device's own file name: copied over that, these few lines would wipe its other settings.
    xctracer: {
        name: 'xctracer-tones.txt',
        mimeType: 'text/plain',
        write: writeXcTracer,
    },
    skydrop: {
        name: 'audioprofile.json',
        mimeType: 'application/json',
        write: writeSkyDrop,
    },
}

/** Adds a picked file as a profile of the pilot's own, and plays it. Null when the pilot cancels. */
export const importToneFile = async (): Promise<ToneImport | null> => {
    const [file] = await pickFiles({ multiple: false })
    if (!file) return null
    const tones = readTones(await readWithinLimit(file, 'a tone file'))
    const thresholds = mergeThresholds(
        tones,
        activeProfileOf(soundSetting.get()),
    )
    const moved = tones.sinkMs !== null && tones.sinkMs !== thresholds.sinkMs
    const profile = await saveProfile({
        name: file.name.replace(/\.\w+$/, '') || 'Imported',
        points: tones.points,
        ...thresholds,
    })
    return {
        profile,
        notes: moved
            ? [
                  ...tones.notes,
                  'The sink threshold was moved below the lift threshold',
              ]
            : tones.notes,
    }
}

export const exportToneFile = ({ rule, format }: ToneExport): Promise<void> => {
    const { name, mimeType, write } = EXPORTS[format]
    return shareFile({
        name,
        mimeType,
        bytes: utf8fromStringLoose(write(rule)),
    })
}
