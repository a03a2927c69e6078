import { addObstacle } from './collect'
import { decimalPosition } from '@vario/formats/data-file/values'
import { BadRecord, type LineFormat } from '@vario/formats/data-file/findings'
import {
    POSITION_HEADINGS,
    rowReader,
    tableHeadedBy,
} from '@vario/formats/data-file/table'

const HEADINGS = {
    ...POSITION_HEADINGS,
    id: /^(id|uuid)$/,
    type: /^(obstacle)?type$/,
    height: /^(max)?height(agl)?m?$/,
    top: /^top(elevation)?(a?msl)?m?$/,
}

/** The latitude shows which mark the row has for decimals, so the other one groups thousands. */
const ungrouped = (height: string | undefined, lat = ''): string | undefined =>
    height?.replace(
        lat.includes(',') ? /^(\d)\.(\d{3})$/ : /^(\d),(\d{3})$/,
        '$1$2',
    )

/** A table with the columns id, lat, lon, heightAglM, type and topMslM, in any order. */
export const OBSTACLE_TABLE: LineFormat = {
    kind: 'obstacles',
    hasHeader: true,
    open: (text, findings) => {
        const table = tableHeadedBy(text, HEADINGS)
        if (!table || (table.columns.height < 0 && table.columns.top < 0))
            return null
        const { delimiter, columns } = table
        return rowReader(delimiter, findings, (cells, line) => {
            if (cells.slice(table.width).some(cell => cell !== ''))
                throw new BadRecord(
                    `the row has ${cells.length} cells, and the header ${table.width}; a decimal comma needs quotes`,
                )
            addObstacle(
                {
                    line,
                    id: cells[columns.id],
                    at: decimalPosition(cells[columns.lat], cells[columns.lon]),
                    type: cells[columns.type],
                    height: ungrouped(
                        cells[columns.height],
                        cells[columns.lat],
                    ),
                    top: ungrouped(cells[columns.top], cells[columns.lat]),
                    commaDecimals: delimiter === ';',
                },
                findings,
            )
        })
    },
}
