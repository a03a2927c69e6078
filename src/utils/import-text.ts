import type { ImportOutcome } from '@vario/types/imports'
import type { ImportReport } from '@vario/types/book'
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

const RESTORED = {
    added: 'Added',
    merged: 'Notes and marks added to',
    repaired: 'Mended',
    skipped: 'Here already',
    kept: 'Different in the backup, and kept as on this phone',
    left: 'Left out, since you stopped it',
}

/** What became of the files that added no flight, and did not fail. */
export const otherFilesText = ({
    merged,
    repaired,
    kept,
    duplicates,
    left,
}: ImportReport): string[] =>
    (
        [
            ['Notes and marks added from', merged],
            ['Damaged flights mended from', repaired],
            [RESTORED.kept, kept],
            ['Already in the book', duplicates],
            [RESTORED.left, left],
        ] as const
    )
        .filter(([, names]) => names.length > 0)
        .map(
            ([words, names]) => `${words}: ${countText(names.length, 'file')}.`,
        )

/** "2 flights and 1 ride imported". */
export const flightsHeadline = ({
    added,
    rides,
    joined,
    merged,
    repaired,
}: ImportReport): string => {
    const flights = added.length - rides - joined
    const kinds = [
        flights > 0 && countText(flights, 'flight'),
        rides > 0 && countText(rides, 'ride'),
        flights + rides === 0 && joined > 0 && countText(joined, 'log'),
    ].filter(Boolean)
    return kinds.length === 0 && merged.length + repaired.length > 0
        ? 'Flights updated'
        : `${kinds.join(' and ') || 'Nothing'} imported`
}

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
        case 'backup': {
            const { failed, ...lists } = outcome.report
            const isWhole = failed.length + lists.left.length === 0
            const { details } = done(
                '',
                failed.map(cause => `Not restored: ${cause}`),
            )
            return {
                tone: isWhole ? 'lift' : 'caution',
                headline: isWhole
                    ? 'The backup is restored.'
                    : 'The backup is restored only in part.',
                details: [
                    ...(Object.keys(RESTORED) as (keyof typeof lists)[])
                        .filter(name => lists[name].length > 0)
                        .map(
                            name =>
                                `${RESTORED[name]}: ${lists[name].join(', ')}.`,
                        ),
                    ...details,
                ],
            }
        }
        case 'tones':
            return done(`The vario now plays ${outcome.name}.`, outcome.notes)
        case 'flights': {
            const { failed } = outcome.report
            return done(`Flight book: ${flightsHeadline(outcome.report)}.`, [
                ...otherFilesText(outcome.report),
                ...failed.map(({ name, message }) => `${name}: ${message}`),
            ])
        }
    }
}
