import type { LiveSession, LiveState } from '@vario/types/live'

const WORDS: Record<LiveState, string> = {
    off: 'Live off',
    starting: 'Sending',
    noFix: 'No fix',
    offline: 'Offline',
    failing: 'Not sent',
    live: 'Live on',
}

/** Short enough for a button. */
export const liveText = ({ state, pendingCount }: LiveSession): string =>
    pendingCount > 0 && (state === 'offline' || state === 'failing')
        ? `${pendingCount} queued`
        : WORDS[state]

export const liveSpokenText = (session: LiveSession): string => {
    if (session.state === 'off') return 'Live track off'
    return session.state === 'live'
        ? 'Live track on'
        : `Live track on, ${liveText(session)}`
}
