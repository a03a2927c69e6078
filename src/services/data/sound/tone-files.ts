import type { Settings } from '@vario/services/local/settings'
import { TONE_FORMATS } from '@vario/formats/tones/losses'
import { climbText } from '@vario/utils/sound-form'
import { mergeThresholds } from '@vario/formats/tones/imported'
import { readTones } from '@vario/formats/tones/read'
import { readWithinLimit } from '@vario/formats/limits'
import { unitsFor } from '@vario/utils/units'
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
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
    },
    skydrop: {
        name: 'audioprofile.json',
        mimeType: 'application/json',
    },
}

const THRESHOLD_NAMES = {
    liftMs: 'Lift',
    preLiftMs: 'Pre-lift',
    sinkMs: 'Sink',
}

/** Adds a file as a profile of the pilot's own, and plays it. */
export const importToneFile = async (
    settings: Settings,
    file: InputFile,
): Promise<ToneImport> => {
    const tones = readTones(await readWithinLimit(file, 'a tone file'))
    const before = activeProfileOf(settings.sound.get())
    const thresholds = mergeThresholds(tones, before)
    const { climb } = unitsFor(settings.units.get())
    const wanted = {
        liftMs: tones.liftMs ?? before.liftMs,
        preLiftMs: before.preLiftMs,
        sinkMs: tones.sinkMs ?? before.sinkMs,
    }
    const text = (climbMs: number): string =>
        `${climbText(climb, climbMs)} ${climb.unit}`
    const moves = (['liftMs', 'preLiftMs', 'sinkMs'] as const)
        .filter(key => thresholds[key] !== wanted[key])
        .map(
            key =>
                `${THRESHOLD_NAMES[key]} was moved from ${text(wanted[key])} to ${text(thresholds[key])}, to keep the thresholds in order${key === 'preLiftMs' ? '. That leaves no room for its ticks; lower it to hear them' : ''}`,
        )
    const profile = await saveProfile(settings, {
        name: file.name.replace(/\.\w+$/, '') || 'Imported',
        points: tones.points,
        ...thresholds,
    })
    return { profile, notes: [...tones.notes, ...moves] }
}

export const toneFile = ({ rule, format }: ToneExport): OutputFile => {
    const { name, mimeType } = EXPORTS[format]
    return {
        name,
        mimeType,
        bytes: utf8fromStringLoose(TONE_FORMATS[format].write(rule)),
    }
}
