import { hasSharedData } from '../../tools/shared-data'

export { sharedData } from '../../tools/shared-data'

/** A suite that needs ../shared/data. Without it, the suite's body is not run, and shows as skipped. */
export const describeWithData = (name: string, body: () => void) =>
    hasSharedData
        ? describe(name, body)
        : it.skip(`${name} (skipped: ../shared/data is absent)`, () => {})
