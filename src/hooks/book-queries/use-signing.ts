import type { Flight } from '@vario/types/book'
import type { PreflightItem } from '@vario/types/notices'
import { runtime } from '@vario/services/data/instance'
import { useQuery } from '@tanstack/react-query'
import { useReading } from '@vario/hooks/use-reading'
import { useWatched } from '@vario/hooks/use-watched'
import {
    type SignatureState,
    signatureOf,
} from '@vario/services/data/logbook/signing'

const SIGNATURE_TEXTS: Record<SignatureState, string> = {
    signed: 'The log, signed for leagues',
    due: 'The log so far. It is signed when the flight is finished.',
    broken: 'The log. Its signature does not hold, so a league will refuse it.',
    unsigned: 'The log. It is unsigned, so a league may refuse it.',
}

/** What the exported IGC file is. */
export const useIgcText = ({ id, origin, state }: Flight): string => {
    const { data } = useQuery({
        queryKey: ['signature', id, state],
        queryFn: () => signatureOf(runtime.book, runtime.logging.signing, id),
        enabled: origin !== 'imported',
        gcTime: 0,
    })
    if (origin === 'imported') return 'The file as it was imported'
    return data ? SIGNATURE_TEXTS[data] : 'The log'
}

/** Whether new logs are signed, in a sentence. */
export const useSigningText = (): string => {
    const { signing } = runtime.logging
    return signing.signatory
        ? 'Logs of real flights are signed, so that a league can check them.'
        : `${signing.reason}, so its logs are unsigned. Leagues such as XContest may refuse them.`
}

/** Until the first flight has been logged, the pre-flight line says so if logs are unsigned. */
export const useUnsignedNotice = (): PreflightItem[] => {
    const detail = useSigningText()
    const isFirstFlight = useWatched(runtime.logging.hasLogged) === false
    const isReplay = useReading(({ flight }) => flight.replay !== null)
    return isFirstFlight && !isReplay && !runtime.logging.signing.signatory
        ? [{ id: 'unsigned', label: 'Logs unsigned', detail }]
        : []
}
