import { z } from 'zod'

/** A zip that holds this file is a backup. One from 0.1.0 has only its `flights` folder. */
export const MANIFEST_PATH = 'backup.json'
export const BACKUP_VERSION = 1

export const manifestSchema = z.object({
    version: z.int(),
    app: z.string(),
    /** The entries of the imported files that it holds, as the list of imports is stored. */
    imports: z.string().default(''),
})

export const settingPathOf = (name: string): string => `settings/${name}.json`

export const TERRAIN_FOLDER = 'terrain/'
export const tilePathOf = (name: string): string =>
    `${TERRAIN_FOLDER}${name}.bin`
