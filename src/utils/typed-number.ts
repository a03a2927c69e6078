import { z } from 'zod'

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/

/** The rule for a form field that takes a number: a decimal comma is fine, and the message names what is wrong. */
export const typedNumber = (
    label: string,
    min: number,
    max: number,
): z.ZodType<number, string> => {
    const outside = `${label} must be between ${min} and ${max}`
    return z
        .string()
        .trim()
        .min(1, { error: `${label} is missing`, abort: true })
        .overwrite(text => text.replace(',', '.').replace('−', '-'))
        .regex(DECIMAL, `${label} must be a number`)
        .transform(Number)
        .pipe(z.number().min(min, outside).max(max, outside))
}
