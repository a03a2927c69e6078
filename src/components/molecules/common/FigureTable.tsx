import Copy from '@vario/components/atoms/Copy'
import React from 'react'
import Tappable from '@vario/components/atoms/Tappable'
import { FlatList, View } from 'react-native'
import { readableList, space, themedStyles, touch } from '@vario/theme'

export interface TableColumn<Row> {
    title: string
    unit?: string
    text: (row: Row) => string
    /** Makes this the column that the eye goes to, with a dot of this colour. */
    dot?: (row: Row) => string
}

interface FigureTableProps<Row> {
    /** Scrolls with the table, above it. */
    intro: React.ReactNode
    columns: readonly TableColumn<Row>[]
    rows: readonly Row[]
    /** Shown in place of an empty table. */
    empty: React.ReactElement
    onPress?: (row: Row) => void
}

const useStyles = themedStyles(palette => ({
    list: {
        ...readableList,
        padding: space.l,
    },
    intro: { gap: space.m, paddingBottom: space.s },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: touch.ground,
        borderBottomWidth: 1,
        borderBottomColor: palette.panel,
    },
    cell: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 6,
    },
    first: { flex: 0.8, justifyContent: 'flex-start' },
    right: { textAlign: 'right' },
    dot: { width: 10, height: 10, borderRadius: 5 },
}))

const FigureTable = <Row,>(
    props: FigureTableProps<Row>,
): React.ReactElement => {
    const { intro, columns, rows, empty, onPress } = props
    const styles = useStyles()
    const cells = (
        content: (column: TableColumn<Row>, i: number) => React.ReactNode,
    ): React.ReactNode =>
        columns.map((column, i) => (
            <View
                key={column.title}
                style={[styles.cell, i === 0 && styles.first]}>
                {content(column, i)}
            </View>
        ))
    const Line = onPress ? Tappable : View
    return (
        <FlatList
            tabIndex={0}
            data={rows}
            initialNumToRender={16}
            contentContainerStyle={styles.list}
            ListEmptyComponent={empty}
            ListHeaderComponent={
                <>
                    <View style={styles.intro}>{intro}</View>
                    {rows.length > 0 && (
                        <View aria-hidden style={styles.row}>
                            {cells(({ title, unit }, i) => (
                                <Copy
                                    variant="label"
                                    style={i > 0 && styles.right}
                                    maxFontSizeMultiplier={1.2}>
                                    {`${title}\n${unit ?? ' '}`}
                                </Copy>
                            ))}
                        </View>
                    )}
                </>
            }
            renderItem={({ item }) => (
                <Line
                    accessible
                    aria-label={columns
                        .map(({ title, text, unit }) =>
                            `${title} ${text(item)} ${unit ?? ''}`.trim(),
                        )
                        .join(', ')}
                    style={styles.row}
                    onPress={onPress && (() => onPress(item))}>
                    {cells(({ text, dot }) => (
                        <>
                            {dot && (
                                <View
                                    style={[
                                        styles.dot,
                                        { backgroundColor: dot(item) },
                                    ]}
                                />
                            )}
                            <Copy
                                variant={dot ? 'strong' : 'body'}
                                maxFontSizeMultiplier={1.2}>
                                {text(item)}
                            </Copy>
                        </>
                    ))}
                </Line>
            )}
        />
    )
}

export default FigureTable
