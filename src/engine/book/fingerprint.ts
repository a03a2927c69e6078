import type { Track } from '@vario/types/flight'

const fixText = ({ t, lat, lon }: Track, i: number): string =>
    `${t[i] / 1000} ${lat[i].toFixed(5)} ${lon[i].toFixed(5)}`

/** Two instruments on one flight never agree on all of these; two saves of one log always do. */
export const fingerprintOf = (track: Track): string => {
    const { length } = track.t
    return [
        length,
        ...[0, length >> 1, length - 1].map(i => fixText(track, i)),
    ].join(' ')
}

/** The least number of fixes that the file holds. */
export const fixCountIn = (fingerprint: string): number =>
    Number(fingerprint.split(' ')[0]) || 0

/** Whether the track has the fingerprint's middle fix. It also holds for one from 0.1.0, which counted other fixes. */
export const bearsFingerprint = (
    track: Track,
    fingerprint: string,
): boolean => {
    const middle = fingerprint.split(' ').slice(4, 7)
    const at = track.t.indexOf(1000 * Number(middle[0]))
    return at >= 0 && fixText(track, at) === middle.join(' ')
}
