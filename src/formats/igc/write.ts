import type { LatLon } from '@vario/types/geo'
import { REPLAY_MARK } from './header'
import anyAscii from 'any-ascii'

export interface IgcHeading {
    /** The time of the first record, in epoch milliseconds. */
    firstT: number
    flightOfDay: number
    pilot: string
    glider: string
    appVersion: string
    device: string
    isReplay: boolean
    /** The publisher's code, for a log that a `LogSigner` goes on with. */
    signedBy?: string
}

export interface IgcFix extends LatLon {
    t: number
    /** A fresh fix. Otherwise the position is the last one known. */
    valid: boolean
    baroAltM: number | null
    gnssEllM: number | null
    satCount: number | null
    accuracyM?: number
}

/** XXX is the code for a maker that has none of its own. */
const MAKER = 'XXX'
const LOGGER_ID = 'VFL'
const APP_NAME = 'Vario Flight'
export const LINE_END = '\r\n'
const MAX_LINE_LENGTH = 99
/** The format has no value for an accuracy that is not known, so it is given as the worst. */
const WORST_FXA = 999

type Field = readonly [code: string, digits: number]

/** What follows the 35 standard bytes of a fix. */
const FIELDS: readonly Field[] = [
    ['FXA', 3],
    ['SIU', 2],
]
/** The last field of a signed log's fixes. Codes that begin with X are the maker's own. */
export const SEAL_FIELD: Field = ['XSL', 6]

const pad = (value: number, width: number): string =>
    String(value).padStart(width, '0')

const clamp = (value: number, least: number, most: number): number =>
    Math.min(most, Math.max(least, Math.round(value)))

/** The format allows ASCII only, without its reserved characters. */
const plain = (text: string): string =>
    anyAscii(text)
        .replace(/[^ -}]|[$*!\\^]/g, ' ')
        .replace(/ +/g, ' ')
        .trim()

/** Rounded once, to whole thousandths of a minute, so that minutes never come to 60. */
const angle = (degrees: number, width: number, letters: string): string => {
    const milliMinutes = Math.round(Math.abs(degrees) * 60_000)
    return (
        pad(Math.floor(milliMinutes / 60_000), width) +
        pad(milliMinutes % 60_000, 5) +
        letters[degrees < 0 ? 1 : 0]
    )
}

const height = (metres: number | null): string => {
    const whole = clamp(metres ?? 0, -9999, 99_999) || 0
    return whole < 0 ? `-${pad(-whole, 4)}` : pad(whole, 5)
}

const fieldsLine = (fields: readonly Field[]): string => {
    let end = 35
    const spans = fields.map(
        ([code, digits]) => `${end + 1}${(end += digits)}${code}`,
    )
    return `I${pad(fields.length, 2)}${spans.join('')}`
}

/** Everything before the first fix. */
export const igcHeading = (heading: IgcHeading): string => {
    const [year, month, day] = new Date(heading.firstT)
        .toISOString()
        .split(/[-T]/)
    const { signedBy } = heading
    const device = plain(heading.device).replace(/,/g, ' ')
    return [
        `A${signedBy ?? MAKER}${LOGGER_ID}-${APP_NAME}`,
        `HFDTEDATE:${day}${month}${year.slice(-2)},${pad(clamp(heading.flightOfDay, 1, 99), 2)}`,
        `HFPLTPILOTINCHARGE:${plain(heading.pilot) || 'NKN'}`,
        'HFCM2CREW2:NIL',
        `HFGTYGLIDERTYPE:${plain(heading.glider) || 'NKN'}`,
        'HFGIDGLIDERID:NKN',
        'HFDTMGPSDATUM:WGS84',
        `HFRFWFIRMWAREVERSION:${plain(heading.appVersion)}`,
        `HFRHWHARDWAREVERSION:${device}`,
        `HFFTYFRTYPE:${APP_NAME},${device}`,
        'HFGPSRECEIVER:NKN,NKN,NKN,NKN',
        'HFPRSPRESSALTSENSOR:NKN,NKN,NKN',
        signedBy ? 'HFFRSSECURITYOK' : 'HFFRSSECURITY:NOT SIGNED',
        'HFALGALTGPS:ELL',
        'HFALPALTPRESSURE:ISA',
        fieldsLine(signedBy ? [...FIELDS, SEAL_FIELD] : FIELDS),
        ...(heading.isReplay ? [REPLAY_MARK] : []),
    ]
        .map(line => line.slice(0, MAX_LINE_LENGTH) + LINE_END)
        .join('')
}

/** A B record. All have one length, so a new one covers a torn one completely. */
export const igcFixLine = (fix: IgcFix): string => {
    const seconds = Math.floor(fix.t / 1000) % 86_400
    return (
        'B' +
        pad(Math.floor(seconds / 3600), 2) +
        pad(Math.floor(seconds / 60) % 60, 2) +
        pad(seconds % 60, 2) +
        angle(fix.lat, 2, 'NS') +
        angle(fix.lon, 3, 'EW') +
        (fix.valid && fix.gnssEllM !== null ? 'A' : 'V') +
        height(fix.baroAltM) +
        height(fix.valid ? fix.gnssEllM : null) +
        pad(clamp((fix.valid && fix.accuracyM) || WORST_FXA, 1, WORST_FXA), 3) +
        pad(clamp(fix.satCount ?? 0, 0, 99), 2) +
        LINE_END
    )
}

/** One of our own logs without the torn line that a kill may have left at its end. */
export const wholeLines = (log: Uint8Array): Uint8Array =>
    log.subarray(0, log.lastIndexOf(LINE_END.charCodeAt(1)) + 1)

/** The code that a log was written under. */
export const makerOf = (log: Uint8Array): string | undefined =>
    /^A(\w{3})/.exec(String.fromCharCode(...log.subarray(0, 4)))?.[1]

/** The format's long file name, without its extension. */
export const igcBaseName = (
    firstT: number,
    flightOfDay: number,
    maker = MAKER,
): string =>
    `${new Date(firstT).toISOString().slice(0, 10)}-${maker}-${LOGGER_ID}-${pad(flightOfDay, 2)}`
