import type { LaunchOptions } from '@playwright/test'
import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const chromiumPath = (): string => {
    const found =
        process.env.CHROMIUM ??
        (process.env.PATH ?? '')
            .split(delimiter)
            .map((folder: string) => join(folder, 'chromium'))
            .find(existsSync)
    if (!found)
        throw new Error(
            'No chromium on PATH: install it, or set CHROMIUM to a browser',
        )
    return found
}

/** How browser tests and benchmarks start Chromium. */
export const launchOptions = (...extraArgs: string[]): LaunchOptions => ({
    executablePath: chromiumPath(),
    args: [
        '--disable-quic',
        '--autoplay-policy=no-user-gesture-required',
        '--enable-unsafe-swiftshader',
        ...extraArgs,
    ],
})
