/** Where errors go that the app has survived. */
export interface CrashReporter {
    record(error: Error): void
}

/** For tests, the browser, and a phone build without Firebase files. */
export const noCrashReporter: CrashReporter = { record: () => {} }

let reporter = noCrashReporter

export const setCrashReporter = (next: CrashReporter): void => {
    reporter = next
}

/** A frame of Hermes or V8: "at name (file:line:column)". */
const STACK_FRAME = /^\s+at .*(:\d+:\d+|native)\)?$/

/**
 * A message may quote a position, a file's name or one of its lines, so none of
 * it is passed on. The kind of error and the place in the code are enough to find a fault.
 */
export const withoutContent = (thrown: unknown): Error => {
    const error = thrown instanceof Error ? thrown : new Error()
    const { code } = error as { code?: unknown }
    const isSystemCode = typeof code === 'string' && /^[A-Z_]+$/.test(code)
    const report = new Error(isSystemCode ? code : error.name)
    const frames = (error.stack ?? '')
        .replace(error.message, '')
        .split('\n')
        .filter(line => STACK_FRAME.test(line))
    report.name = error.name
    report.stack = [`${report.name}: ${report.message}`, ...frames].join('\n')
    return report
}

export const reportError = (error: unknown): void =>
    reporter.record(withoutContent(error))
