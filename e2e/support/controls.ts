import type { Page } from '@playwright/test'

export const field = (page: Page, name: string) =>
    page.getByRole('textbox', { name, exact: true })

export const slide = (page: Page, name: string, value: number) =>
    page.getByRole('slider', { name }).fill(String(value))
