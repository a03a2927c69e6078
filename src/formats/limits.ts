import type { InputFile } from '@vario/types/files'

const MB = 1_000_000

/** The space that all sensor recordings together may take. */
export const SENSOR_SPACE_MB = 200

const LIMIT_MB = {
    'an IGC file': 50,
    'an airspace or waypoint file': 50,
    'a tone file': 1,
    'a file in a backup': 200,
} as const

/** Reads a whole file, or refuses it unread when it is past the limit for its kind. */
export const readWithinLimit = async (
    file: InputFile,
    kind: keyof typeof LIMIT_MB,
): Promise<Uint8Array> => {
    if (file.size > LIMIT_MB[kind] * MB) {
        throw new Error(
            `${file.name} is ${Math.ceil(file.size / MB)} MB; the limit for ${kind} is ${LIMIT_MB[kind]} MB`,
        )
    }
    return file.read()
}
