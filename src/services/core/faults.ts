/** Takes a fault that has been stripped of its content, and the name of the part that it came from. */
export type FaultSink = (fault: Error, part: string | null) => void

let sink: FaultSink = () => {}

/** Devices and screens report faults too, so there is one sink for the process. The runtime puts its fault log here. */
export const setFaultSink = (next: FaultSink): void => {
    sink = next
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

/** Logs a fault that the app has survived. `part` is logged as it is, so it must hold nothing of the pilot's. */
export const reportError = (error: unknown, part: string | null = null): void =>
    sink(withoutContent(error), part)
