import dayjs from 'dayjs'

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

/** Times and dates are shown in the phone's time zone. */
export const clockText = (time: number | string): string =>
    dayjs(time).format('HH:mm')

export const dateText = (time: number | string): string =>
    dayjs(time).format('D MMM YYYY')

/** Whole minutes on an instrument: "4:57". */
export const hoursText = (minutes: number): string =>
    `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`
