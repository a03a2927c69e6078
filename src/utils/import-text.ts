import type { ImportOutcome } from '@vario/types/imports'
import { countText } from './flight-text'
import { contentsText, recordsText } from './aero-text'

/** A folder of the wrong files should not fill the screen. */
const MAX_LISTED = 20

export interface OutcomeWords {
    tone: 'lift' | 'caution' | 'danger'
    headline: string
    details: string[]
}

const done = (headline: string, doubts: string[]): OutcomeWords => ({
    tone: doubts.length > 0 ? 'caution' : 'lift',
    headline,
    details:
        doubts.length > MAX_LISTED
            ? [
                  ...doubts.slice(0, MAX_LISTED),
                  `And ${doubts.length - MAX_LISTED} more.`,
              ]
            : doubts,
})

export const outcomeWords = (outcome: ImportOutcome): OutcomeWords => {
    switch (outcome.kind) {
        case 'refusal':
            return {
                tone: 'danger',
                headline: `Not imported. ${outcome.message}`,
                details: [],
            }
        case 'data': {
            const { file, replaced } = outcome
            return {
                tone: file.problemCount > 0 ? 'caution' : 'lift',
                headline: `Imported ${file.name}: ${contentsText(file)}.`,
                details: replaced
                    ? [
                          `It replaces ${replaced.name}, which had ${recordsText(replaced)}.`,
                      ]
                    : [],
            }
        }
        case 'terrain':
            return done(`Imported ${outcome.tiles.join(', ')}`, [])
        case 'tones':
            return done(`The vario now plays ${outcome.name}.`, outcome.notes)
        case 'flights': {
            const { added, duplicates, failed } = outcome.report
            return done(
                `${countText(added.length, 'flight')} added to the flight book.`,
                [
                    ...(duplicates.length > 0
                        ? [
                              `Already in the book: ${countText(duplicates.length, 'file')}.`,
                          ]
                        : []),
                    ...failed.map(({ name, message }) => `${name}: ${message}`),
                ],
            )
        }
    }
}
