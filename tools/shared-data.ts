import { existsSync } from 'node:fs'
import { resolve } from 'node:path'

/** A path in the real-world corpus, which lies beside the checkout and is not part of it. */
export const sharedData = (...parts: string[]): string =>
    resolve(__dirname, '../../shared/data', ...parts)

export const hasSharedData = existsSync(sharedData())
