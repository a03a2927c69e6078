import type { ComponentProps } from 'react'
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'
import type { PaperProvider } from 'react-native-paper'

type IconName = ComponentProps<typeof MaterialDesignIcons>['name']

/** Paper's own icon is announced in a browser as an image with no name. What an icon stands in carries the label. */
export const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
    icon: ({ name, color, size }) => (
        <MaterialDesignIcons
            aria-hidden
            name={name as IconName}
            color={color}
            size={size}
            selectable={false}
            allowFontScaling={false}
        />
    ),
}
