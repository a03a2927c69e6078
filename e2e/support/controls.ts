import type { Page } from '@playwright/test'

const THUMB = 20

export const field = (page: Page, name: string) =>
    page.getByRole('textbox', { name, exact: true })

/** Presses a slider at a share of its travel, from 0 to 1. */
export const slide = async (page: Page, name: string, share: number) => {
    const slider = page.getByRole('slider', { name })
    await slider.scrollIntoViewIfNeeded()
    const { width, height } = (await slider.boundingBox())!
    await slider.click({
        position: { x: THUMB / 2 + share * (width - THUMB), y: height / 2 },
    })
}
