import type { Book } from './book'
import type { Devices } from '@vario/types/runtime'
import { igcPathOf } from '@vario/services/local/flight-files'
import { latin1fromString } from '@exodus/bytes/single-byte.js'
import { messageOf } from '@vario/utils/errors'
import { runJob } from '@vario/services/core/jobs'
import { wholeLines } from '@vario/formats/igc/write'
import {
    LogSigner,
    endsSigned,
    signatureHolds,
} from '@vario/formats/igc/signing/signer'
import { type Signatory, readSignatory } from '@vario/formats/igc/signing/key'

export type Signing =
    { signatory: Signatory } | { signatory: null; reason: string }

/** Settings that are wrong leave logs unsigned, and say why: they must not cost a flight its log. */
export const signingOf = (settings: Devices['signingSettings']): Signing => {
    if (!settings.key && !settings.maker)
        return {
            signatory: null,
            reason: 'This build of the app has no signing key',
        }
    try {
        return { signatory: readSignatory(settings) }
    } catch (error) {
        return {
            signatory: null,
            reason: `This build of the app cannot sign (${messageOf(error)})`,
        }
    }
}

/** The key for a log that the recorder began to sign on this phone, and no other. */
export const keyFor = async (
    book: Book,
    { signatory }: Signing,
    id: string,
): Promise<Uint8Array | null> => {
    if (!signatory) return null
    const { isSignatureDue, igcSum } = await book.readRecord(id)
    // A file that has its checksum is final.
    return isSignatureDue && !igcSum ? signatory.key : null
}

/**
 * Ends a log's one chance of a signature. The recorder signs what it closes itself; one that a crash
 * cut short is signed here, if its seals show that it is still what was recorded.
 */
export const signIfDue = async (
    book: Book,
    signing: Signing,
    id: string,
): Promise<void> => {
    const key = await keyFor(book, signing, id)
    if (!key) return
    const log = wholeLines(await book.readIgc(id))
    const signature = endsSigned(log)
        ? ''
        : (await runJob(LogSigner.resume(log, key)))?.signature()
    const { files } = book.base.stores
    await book.change(id, { isSignatureDue: false }, async () => {
        if (!signature) return
        await files.writeAt(
            igcPathOf(id),
            log.length,
            latin1fromString(signature),
        )
        await files.sync(igcPathOf(id))
    })
}

export type SignatureState = 'signed' | 'broken' | 'due' | 'unsigned'

/** What a league would make of one of the app's own logs, going by its file as it is now. */
export const signatureOf = async (
    book: Book,
    signing: Signing,
    id: string,
): Promise<SignatureState> => {
    const log = wholeLines(await book.readIgc(id))
    if (!endsSigned(log))
        return (await keyFor(book, signing, id)) ? 'due' : 'unsigned'
    const key = signing.signatory?.key
    return key && !(await runJob(signatureHolds(log, key)))
        ? 'broken'
        : 'signed'
}
