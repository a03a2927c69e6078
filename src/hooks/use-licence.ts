import {
    type LicenceName,
    readLicence,
} from '@vario/services/device/bundled-licences'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'

export type { LicenceName }

/** The files are wrapped for a wide screen, so the lines of a paragraph or a list item are joined. */
const paragraphsOf = (markdown: string): string[] =>
    markdown
        .replace(/`/g, '')
        .split(/\n\s*\n|\n(?=\* )/)
        .map(paragraph =>
            paragraph.replace(/\s+/g, ' ').trim().replace(/^\* /, '• '),
        )
        .filter(Boolean)

export const useLicence = (name: LicenceName): UseQueryResult<string[]> =>
    useQuery({
        queryKey: ['licence', name],
        queryFn: async () => paragraphsOf(await readLicence(name)),
    })
