import { spawnSync } from 'node:child_process'

/** Runs GPSBabel on the tracks in `input`. */
export const gpsBabel = (input: string, options: string) =>
    spawnSync('gpsbabel', ['-t', ...options.split(' ')], {
        input,
        encoding: 'utf8',
    })

export const itWithGpsBabel = (
    name: string,
    body: () => void | Promise<void>,
) =>
    spawnSync('gpsbabel', ['-V']).status === 0
        ? it(name, async () => body())
        : it.skip(`${name} (skipped: gpsbabel is not installed)`, () => {})
