import { CLIMB_BANDS } from '@vario/utils/climb-colors'
import type { FrameLocator, Page } from '@playwright/test'

/** WebGL in software is slow on a busy machine. */
export const SLOW = { timeout: 150_000 }

export const settles = (page: Page | FrameLocator) =>
    page.locator('canvas[aria-busy=false]').waitFor(SLOW)

/** What a screenshot shows. */
export const readPicture = async (page: Page, png: Buffer) => {
    const bytes = await page.evaluate(
        async src => {
            const image = Object.assign(new Image(), { src })
            await image.decode()
            const context = new OffscreenCanvas(
                image.width,
                image.height,
            ).getContext('2d')!
            context.drawImage(image, 0, 0)
            return context.getImageData(0, 0, image.width, image.height).data
        },
        `data:image/png;base64,${png.toString('base64')}`,
    )
    const pixels = Array.from({ length: bytes.length / 4 }, (_, i) => [
        ...bytes.subarray(4 * i, 4 * i + 3),
    ])
    const land = pixels
        .filter(([red, green, blue]) => green >= red && green > blue)
        .map(([, green]) => green)
        .sort((a, b) => a - b)
    const countOf = (hex: string) => {
        const color = [...Buffer.from(hex.slice(1), 'hex')]
        return pixels.filter(pixel =>
            pixel.every((value, i) => Math.abs(value - color[i]) < 36),
        ).length
    }
    return {
        /** The share of green ground. */
        land: land.length / pixels.length,
        /** Between the ground in the sun and in the shade, out of 255. */
        shading:
            land[Math.floor(0.9 * land.length)] -
            land[Math.floor(0.1 * land.length)],
        brightness:
            pixels.flat().reduce((sum, value) => sum + value) /
            (3 * pixels.length),
        /** Pixels of track in the colours of a glide, level flight and a climb of 2 to 3.5 m/s. */
        glide: countOf(CLIMB_BANDS[1].color),
        level: countOf(CLIMB_BANDS[2].color),
        climb: countOf(CLIMB_BANDS[5].color),
    }
}
