// PLACEHOLDER
import type { OutputFile } from '@vario/types/files'

/** The share sheet on a phone, a download in the browser. */
export const shareFile = async (_file: OutputFile): Promise<void> => {}
