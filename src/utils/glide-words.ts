import type { GlideCheck } from '@vario/engine/terrain/glide'
import { DASH, type Units } from './units'

export interface VerdictWords {
    headline: string
    icon: string
    tone: 'lift' | 'caution' | 'danger'
}

export const verdictWords = (glide: GlideCheck, units: Units): VerdictWords => {
    switch (glide.verdict) {
        case 'clear':
            return { headline: 'Clear', icon: 'check-circle', tone: 'lift' }
        case 'tight':
            return {
                headline: 'Inside your margin',
                icon: 'alert',
                tone: 'caution',
            }
        case 'unchecked':
            return {
                headline: 'Unchecked for ridges',
                icon: 'help-circle',
                tone: 'caution',
            }
        case 'ridge':
            return {
                headline: `Ridge in the way at ${units.distance.text((glide.blockedAtM ?? 0) / 1000)}`,
                icon: 'close-octagon',
                tone: 'danger',
            }
        case 'short':
            return {
                headline: glide.ratio > 0 ? 'Too low' : 'Wind too strong',
                icon: 'close-octagon',
                tone: 'danger',
            }
    }
}

/** A height above or below something, with its sign. */
export const signed = (text: string): string =>
    text === DASH || /^[−0]/.test(text) ? text : `+${text}`

/** Marks a figure that rests on coarse terrain or a void. */
export const roughUnless = (certain: boolean, text: string): string =>
    certain || text === DASH ? text : `≈${text}`
