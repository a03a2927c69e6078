import Copy from '@vario/components/atoms/Copy'
import React from 'react'
import { TabView } from 'react-native-tab-view'
import Tappable from '@vario/components/atoms/Tappable'
import { View } from 'react-native'
import { themedStyles, touch } from '@vario/theme'

interface TabPagesProps<Key extends string> {
    pages: readonly { key: Key; title: string; content: React.ReactNode }[]
    current: Key
    onChange: (key: Key) => void
}

const useStyles = themedStyles(palette => ({
    bar: {
        flexDirection: 'row',
        borderBottomWidth: 1,
        borderBottomColor: palette.rule,
    },
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 0,
        minHeight: touch.ground,
        alignItems: 'center',
        justifyContent: 'center',
        borderBottomWidth: 3,
        borderBottomColor: 'transparent',
    },
    /** Equal widths would cut the longer titles. */
    crowded: { flexBasis: 'auto' },
    current: { borderBottomColor: palette.accent },
}))

/** Pages under a row of tabs, each built when first opened. They don't swipe, since maps and graphs take the drags. */
const TabPages = <Key extends string>({
    pages,
    current,
    onChange,
}: TabPagesProps<Key>): React.ReactElement => {
    const styles = useStyles()
    return (
        <TabView
            lazy
            swipeEnabled={false}
            animationEnabled={false}
            navigationState={{
                index: pages.findIndex(page => page.key === current),
                routes: pages.map(({ key }) => ({ key })),
            }}
            onIndexChange={index => onChange(pages[index].key)}
            renderScene={({ route }) =>
                pages.find(page => page.key === route.key)?.content
            }
            renderTabBar={() => (
                <View role="tablist" style={styles.bar}>
                    {pages.map(({ key, title }) => (
                        <Tappable
                            key={key}
                            role="tab"
                            aria-selected={key === current}
                            style={[
                                styles.tab,
                                pages.length > 4 && styles.crowded,
                                key === current && styles.current,
                            ]}
                            onPress={() => onChange(key)}>
                            <Copy
                                variant="strong"
                                tone={key === current ? 'accent' : 'inkSoft'}
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.2}>
                                {title}
                            </Copy>
                        </Tappable>
                    ))}
                </View>
            )}
        />
    )
}

export default TabPages
