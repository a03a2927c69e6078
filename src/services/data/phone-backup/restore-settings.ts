import type { RestoreReport } from '@vario/types/backup'
import type { Setting } from '@vario/services/local/settings'
import { backedUp, decodeSetting } from '@vario/models/setting-text'

/** The items of a value's outermost lists, as text. */
const recordsIn = (value: unknown): string[] => {
    if (Array.isArray(value)) return value.map(record => JSON.stringify(record))
    return typeof value === 'object' && value
        ? Object.values(value).flatMap(recordsIn)
        : []
}

const isSame = (one: unknown, other: unknown): boolean =>
    JSON.stringify(one) === JSON.stringify(other)

/** Takes what this phone lacks, and never replaces what the pilot has set on it. */
export const restoreSetting = async (
    setting: Setting<unknown>,
    text: string,
    report: RestoreReport,
): Promise<void> => {
    const { spec } = setting
    const { value: restored, loss } = decodeSetting(spec, text)
    if (loss === 'all')
        throw new Error('it is damaged, or from a newer version of the app')
    if (loss === 'part')
        report.failed.push(`${spec.title}: part of it is damaged`)

    const here = setting.get()
    const joined = isSame(here, spec.initial)
        ? restored
        : (spec.merge?.(here, restored) ?? here)
    if (!isSame(joined, here)) await setting.set(joined)

    const [was, is] = [here, joined].map(value => backedUp(spec, value))
    const records = spec.merge ? recordsIn(restored) : []
    if (records.length === 0) {
        const outcome = !isSame(was, is)
            ? 'added'
            : isSame(restored, was)
              ? 'skipped'
              : 'kept'
        return void report[outcome].push(spec.title)
    }
    const [before, after] = [was, is].map(value => new Set(recordsIn(value)))
    const outcomes = records.map(record =>
        before.has(record) ? 'skipped' : after.has(record) ? 'added' : 'kept',
    )
    for (const outcome of new Set(outcomes))
        report[outcome].push(
            `${spec.title} (${outcomes.filter(each => each === outcome).length})`,
        )
}
