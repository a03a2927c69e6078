// eslint-disable-next-line no-restricted-imports -- the one file outside src/ that the app reads
import manifest from '../../package.json'

export const APP_VERSION: string = manifest.version
