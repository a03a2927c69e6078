// PLACEHOLDER
import type { Cue } from '@vario/types/notices'

export const playCue = (_cue: Cue): void => {}
