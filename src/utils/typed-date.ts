import customParseFormat from 'dayjs/plugin/customParseFormat'
import dayjs from 'dayjs'
import { z } from 'zod'

dayjs.extend(customParseFormat)

/** Not 6/7/2025, which is June in some countries and July in others. */
const FORMATS = ['YYYY-M-D', 'D.M.YYYY', 'D MMM YYYY', 'D MMMM YYYY']
/** GNSS loggers date from the 1990s. */
const FIRST_DAY = '1990-01-01'

const parsed = (text: string): dayjs.Dayjs =>
    dayjs(
        text
            .trim()
            .replace(/\b0(?=\d\b)/g, '')
            .replace(
                /[a-z]+/i,
                month => month[0].toUpperCase() + month.slice(1).toLowerCase(),
            ),
        FORMATS,
        true,
    )

/** The day of a flight as the pilot types it, as YYYY-MM-DD. */
export const flightDay = z
    .string()
    .transform(parsed)
    .refine(day => day.isValid(), {
        message: 'Write it as 2025-06-15 or 15 Jun 2025',
        abort: true,
    })
    .refine(day => !day.isBefore(FIRST_DAY), 'That is before GNSS loggers')
    .refine(day => !day.isAfter(dayjs().add(1, 'day')), 'That is in the future')
    .transform(day => day.format('YYYY-MM-DD'))
