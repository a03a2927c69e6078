import { type Page, expect } from '@playwright/test'
import { button, openSetting } from './app'

/** Connects the made-up vario, which starts at a pressure altitude of 500 m. */
export const connectStandIn = async (page: Page) => {
    await openSetting(page, 'Sensor source')
    await button(page, 'Scan').click()
    await button(page, /^Stand-in vario/).click()
    await expect(page.getByTestId('link-state')).toHaveText('Connected, LK8EX1')
}
