import { execFileSync } from 'node:child_process'

/** Runs a program in the project's root and gives its output. A failure throws with that output. */
export const run = (program: string, ...args: string[]): string => {
    try {
        return execFileSync(program, args, {
            encoding: 'utf8',
            stdio: 'pipe',
            maxBuffer: 1 << 28,
            env: {
                ...process.env,
                EXPO_OFFLINE: '1',
                EXPO_NO_TELEMETRY: '1',
                CI: '1',
            },
        })
    } catch (cause) {
        const { message, stdout } = cause as Error & { stdout?: string | null }
        throw new Error(`${message}\n${stdout ?? ''}`, { cause })
    }
}

export const tracked = (...patterns: string[]): string[] =>
    run('git', 'ls-files', ...patterns)
        .trim()
        .split('\n')
