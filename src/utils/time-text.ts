import utc from 'dayjs/plugin/utc'
import dayjs, { type Dayjs } from 'dayjs'

dayjs.extend(utc)

const twoDigits = (value: number): string => String(value).padStart(2, '0')

/** To the minute: "4 h 57", "12 min". */
export const durationText = (seconds: number): string => {
    if (seconds > 0 && seconds < 30) return '< 1 min'
    const minutes = Math.round(seconds / 60)
    return minutes < 60
        ? `${minutes} min`
        : `${Math.floor(minutes / 60)} h ${twoDigits(minutes % 60)}`
}

/** To the second, for a thermal or a glide: "4:07". */
export const minutesText = (seconds: number): string => {
    const whole = Math.round(seconds)
    return `${Math.floor(whole / 60)}:${twoDigits(whole % 60)}`
}

export const phoneOffsetMin = (time: number | string): number =>
    0 - new Date(time).getTimezoneOffset()

/** A moment as the clocks of a zone read it, or with null as the phone's do. */
export const localTime = (
    time: number | string,
    utcOffsetMin: number | null,
): Dayjs =>
    utcOffsetMin === null
        ? dayjs(time)
        : dayjs.utc(
              new Date(time).getTime() + Math.round(utcOffsetMin * 60_000),
          )

/** "UTC−5", "UTC+5:45". Empty if the phone's clock read the same at that moment. */
export const zoneText = (
    time: number | string,
    utcOffsetMin: number | null,
): string => {
    if (utcOffsetMin === null || utcOffsetMin === phoneOffsetMin(time))
        return ''
    if (utcOffsetMin === 0) return 'UTC'
    const hours = minutesText(Math.abs(utcOffsetMin)).replace(':00', '')
    return `UTC${utcOffsetMin < 0 ? '−' : '+'}${hours}`
}

/** In the phone's time zone. A flight's times go by `localTime`. */
export const clockText = (time: number | string): string =>
    dayjs(time).format('HH:mm')

export const dateText = (time: number | string): string =>
    dayjs(time).format('D MMM YYYY')

/** Whole minutes on an instrument: "4:57". */
export const hoursText = (minutes: number): string =>
    `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`
