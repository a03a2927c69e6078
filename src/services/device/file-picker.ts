// PLACEHOLDER
import type { InputFile } from '@vario/types/files'

/** Empty when the pilot cancels. */
export const pickFiles = async (_options: {
    multiple: boolean
}): Promise<InputFile[]> => []
