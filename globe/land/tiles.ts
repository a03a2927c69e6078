import type { Bounds } from '@vario/types/geo'
import type { Fix } from '../flight/read-kml'
import type { Relief } from './relief'
import { grainOf } from './grain'
import { paintLand } from './paint'
import { wrap180 } from '@vario/engine/geo/sphere'
import {
    CustomHeightmapTerrainProvider,
    GridImageryProvider,
    type ImageryProvider,
    type TerrainProvider,
} from 'cesium'

const MESH_SIDE = 49
const PICTURE_SIDE = 256
/** A tile of about 600 m, whose texels are as fine as the closest camera needs. */
const FINEST_LEVEL = 15
/** Shading starts with tiles of 11°, and has its own colours from 0.7°. */
const SHADED_LEVEL = 4
const PAINTED_LEVEL = 8
/** The track's shadow is left out from afar, where it would only thicken the line. */
const SHADOW_LEVEL = 10

const boundsOfTile = (x: number, y: number, level: number): Bounds => {
    const span = 180 / 2 ** level
    const west = x * span - 180
    const north = 90 - y * span
    return { west, east: west + span, north, south: north - span }
}

const grown = (bounds: Bounds, deg: number): Bounds => ({
    west: bounds.west - deg,
    east: bounds.east + deg,
    north: bounds.north + deg,
    south: bounds.south - deg,
})

export const terrainOf = (relief: Relief): TerrainProvider => {
    const provider = new CustomHeightmapTerrainProvider({
        width: MESH_SIDE,
        height: MESH_SIDE,
        callback: async (x, y, level) =>
            (await relief.patch(boundsOfTile(x, y, level), MESH_SIDE)).heights,
    })
    const errorAt = provider.getLevelMaximumGeometricError.bind(provider)
    // Any tile can be made, so Cesium need not load its ancestors first.
    provider.getTileDataAvailable = () => true
    // An error too small to see ends the splitting of tiles. With 0, Cesium would pick the coarsest picture.
    provider.getLevelMaximumGeometricError = level =>
        level < FINEST_LEVEL ? errorAt(level) : 0.001
    return provider
}

const drawShadow = (
    context: CanvasRenderingContext2D,
    bounds: Bounds,
    fixes: readonly Fix[],
): void => {
    const scale = PICTURE_SIDE / (bounds.north - bounds.south)
    const margin = 4
    let last = { x: NaN, y: NaN }
    let isDrawing = false
    context.beginPath()
    for (const { lat, lon } of fixes) {
        const x = wrap180(lon - bounds.west) * scale
        const y = (bounds.north - lat) * scale
        const touches =
            Math.max(x, last.x) > -margin &&
            Math.max(y, last.y) > -margin &&
            Math.min(x, last.x) < PICTURE_SIDE + margin &&
            Math.min(y, last.y) < PICTURE_SIDE + margin
        if (touches && !isDrawing) context.moveTo(last.x, last.y)
        if (touches) context.lineTo(x, y)
        isDrawing = touches
        last = { x, y }
    }
    context.strokeStyle = 'rgba(10, 20, 30, 0.17)'
    context.lineWidth = 1.8
    context.lineJoin = 'round'
    context.stroke()
}

/** The world picture from afar, and shaded relief with the tracks' shadows from close by. */
export const imageryOf = (
    relief: Relief,
    world: CanvasImageSource & { width: number },
    tracks: readonly (readonly Fix[])[],
): ImageryProvider => {
    // The one provider of Cesium's that draws its tiles itself.
    const provider = new GridImageryProvider({})
    provider.requestImage = async (x, y, level) => {
        const bounds = boundsOfTile(x, y, level)
        const spanDeg = bounds.north - bounds.south
        const side = PICTURE_SIDE
        const patch = await relief.patch(
            grown(bounds, spanDeg / side / 2),
            side + 2,
        )
        const canvas = document.createElement('canvas')
        canvas.width = canvas.height = side
        const context = canvas.getContext('2d', { willReadFrequently: true })
        if (!context) throw new Error('There is no memory left for the ground')
        const worldSide = (side * 360) / spanDeg
        context.drawImage(world, -x * side, -y * side, worldSide, worldSide / 2)
        if (level < SHADED_LEVEL) return canvas

        const image = context.getImageData(0, 0, side, side)
        const grain = grainOf(x * side - 1, y * side - 1, level, side + 2)
        const share = (level - SHADED_LEVEL) / (PAINTED_LEVEL - SHADED_LEVEL)
        paintLand(
            image.data,
            side,
            bounds,
            { ...patch, grain },
            Math.min(1, share),
        )
        context.putImageData(image, 0, 0)
        if (level >= SHADOW_LEVEL)
            for (const fixes of tracks) drawShadow(context, bounds, fixes)
        return canvas
    }
    return Object.defineProperties(provider, {
        maximumLevel: { value: FINEST_LEVEL },
        hasAlphaChannel: { value: false },
    })
}
