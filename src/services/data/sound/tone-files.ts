import type { Settings } from '@vario/services/local/settings'
import { mergeThresholds } from '@vario/formats/tones/imported'
import { readTones } from '@vario/formats/tones/read'
import { readWithinLimit } from '@vario/formats/limits'
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
import { writeSkyDrop } from '@vario/formats/tones/skydrop'
import { writeXcTracer } from '@vario/formats/tones/xctracer'
import type { InputFile, OutputFile } from '@vario/types/files'
import type { SoundProfile, ToneFormat, ToneRule } from '@vario/types/sound'
import { activeProfileOf, saveProfile } from './profiles'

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

/** Adds a file as a profile of the pilot's own, and plays it. */
export const importToneFile = async (
    settings: Settings,
    file: InputFile,
): Promise<ToneImport> => {
    const tones = readTones(await readWithinLimit(file, 'a tone file'))
    const thresholds = mergeThresholds(
        tones,
        activeProfileOf(settings.sound.get()),
    )
    const moved = tones.sinkMs !== null && tones.sinkMs !== thresholds.sinkMs
    const profile = await saveProfile(settings, {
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

export const toneFile = ({ rule, format }: ToneExport): OutputFile => {
    const { name, mimeType, write } = EXPORTS[format]
    return {
        name,
        mimeType,
        bytes: utf8fromStringLoose(write(rule)),
    }
}
