import { addObstacle } from './collect'
import { decimalPosition } from '@vario/formats/data-file/values'
import { BadRecord, type LineFormat } from '@vario/formats/data-file/findings'
import {
    POSITION_HEADINGS,
    type Table,
    heightCell,
    requireWidth,
    rowReader,
    tableHeadedBy,
} from '@vario/formats/data-file/table'

const HEADINGS = {
    ...POSITION_HEADINGS,
    id: /^(id|uuid)$/,
    name: /^name$/,
    type: /^(obstacle)?type$/,
    height: /^(max)?height(agl)?(m|ft|feet)?$/,
    top: /^top(elevation)?(a?msl)?(m|ft|feet)?$/,
}

/** Near the equator, or in a short list, a spreadsheet's sums can pass for a position. */
const TOTAL = /^((grand |sub)?total[es]?|sum(me|a)?|somme|gesamt|average):?$/i

/** The latitude shows which mark the row has for decimals, so the other one groups thousands. */
const ungrouped = (height: string | undefined, lat = ''): string | undefined =>
    height?.replace(
        lat.includes(',') ? /^(\d)\.(\d{3})$/ : /^(\d),(\d{3})$/,
        '$1$2',
    )

/** Named points with a plain height, and no type, are summits or launches with their elevation. */
const listsObstacles = ({
    columns,
    headings,
}: Table<keyof typeof HEADINGS>): boolean =>
    columns.top >= 0 ||
    (columns.height >= 0 &&
        (columns.name < 0 ||
            columns.type >= 0 ||
            headings[columns.height].includes('agl')))

/** A table with the columns id, lat, lon, heightAglM, type and topMslM, in any order. */
export const OBSTACLE_TABLE: LineFormat = {
    kind: 'obstacles',
    hasHeader: true,
    open: (text, findings) => {
        const table = tableHeadedBy(text, HEADINGS)
        if (!table || !listsObstacles(table)) return null
        const { delimiter, columns } = table
        return rowReader(delimiter, findings, (cells, line) => {
            requireWidth(table, cells)
            if (TOTAL.test(cells[0]))
                throw new BadRecord('it is a row of totals')
            const height = (column: number) =>
                ungrouped(heightCell(table, cells, column), cells[columns.lat])
            addObstacle(
                {
                    line,
                    id: cells[columns.id] || cells[columns.name],
                    at: decimalPosition(cells[columns.lat], cells[columns.lon]),
                    type: cells[columns.type],
                    height: height(columns.height),
                    top: height(columns.top),
                    commaDecimals: delimiter === ';',
                },
                findings,
            )
        })
    },
}
