import type { ElevationStore } from './elevation-store'
import type { Job } from '@vario/engine/job'
import type { Picture } from './picture'
import { UNKNOWN } from './block'
import { BLOCKS_PER_DEGREE, BLOCK_COLUMNS, blockX, blockY } from './lattice'
import { CURVATURE, type Lens } from './lens'
import { type LandColors, lightOn, lit, tintAt } from './tints'
import { METRES_PER_DEGREE, RAD } from '@vario/engine/geo/sphere'
import { type Pilot, RANGE_M } from './glide'
import { type RidgeLine, RidgeLinker, extend } from './ridge-lines'

/** The shading is soft and the crests are drawn over it as lines, so few pixels are enough. */
const PIXELS = 23_000
const MOST_COLUMNS = 160
/** Each step along a ray is this much farther than the last. */
const STEP_RATIO = 1.035
/** Ground that shows again this many steps behind a crest makes it a ridge line. */
const HIDDEN_STEPS = 3
/** Nearer than this, a cell is wider than two pixels. */
const SMOOTH_M = 7000
/** The distance at which the haze has taken 63 % of a colour. */
const HAZE_M = 30_000
/** Steep ground is bare, so it takes the tint of ground this much higher. */
const BARE_M = 450
/** A block of fewer cells is coarse, and its cells are wide at any distance. */
const COARSE_CELLS_BELOW = 100
const TINT_STEP_M = 75
const TINTS = 64
const LIGHTS = 32
const BLOCK_M = METRES_PER_DEGREE / BLOCKS_PER_DEGREE

export interface ViewAhead {
    /** It spans the width of the lens, from `top` down to the bottom. */
    picture: Picture
    top: number
    /** x and y by turns, from left to right. */
    skyline: number[]
    ridges: RidgeLine[]
    /** For each of `rangesM`, the seen stretches of the ground at that distance. */
    ranges: number[][][]
}

const swatches = new WeakMap<LandColors, Int32Array>()

/** Every tint under every light, as 0xRRGGBB. The last tint is water. */
function* swatchOf(colors: LandColors): Job<Int32Array> {
    let swatch = swatches.get(colors)
    if (swatch) return swatch
    swatch = new Int32Array((TINTS + 1) * LIGHTS)
    for (let tint = 0; tint <= TINTS; tint++) {
        const color =
            tint === TINTS ? colors.water : tintAt(colors, tint * TINT_STEP_M)
        for (let light = 0; light < LIGHTS; light++) {
            const [red, green, blue] = lit(colors, color, light / LIGHTS)
            swatch[tint * LIGHTS + light] = (red << 16) | (green << 8) | blue
        }
        yield
    }
    swatches.set(colors, swatch)
    return swatch
}

/** Blends two 0xRRGGBB colours; `share` runs from 0 to 256. */
const blend = (from: number, to: number, share: number): number =>
    ((((from & 0xff00ff) * (256 - share) + (to & 0xff00ff) * share) >>> 8) &
        0xff00ff) |
    ((((from & 0xff00) * (256 - share) + (to & 0xff00) * share) >>> 8) & 0xff00)

/**
 * Paints the land in perspective. Each column of pixels is a ray that goes
 * outwards and paints upwards, wherever the ground rises over what it has seen.
 */
export function* renderAhead(
    store: ElevationStore,
    pilot: Pilot,
    facingDeg: number,
    lens: Lens,
    colors: LandColors,
    rangesM: readonly number[] = [],
): Job<ViewAhead> {
    const swatch = yield* swatchOf(colors)
    const width = Math.min(
        MOST_COLUMNS,
        Math.round(Math.sqrt((PIXELS * lens.width) / lens.height)),
    )
    const height = Math.round(PIXELS / width)
    const columnPoints = lens.width / width
    const rowPoints = lens.height / height
    const horizon = lens.horizonY / rowPoints
    const focal = lens.focal / rowPoints
    const pixels = new Uint8Array(3 * width * height)
    const haze = (colors.haze[0] << 16) | (colors.haze[1] << 8) | colors.haze[2]

    const underM = store.groundAt(pilot.lat, pilot.lon)?.elevM ?? -Infinity
    // On the ground, or by an error in the height below it, the eye is lifted clear.
    const eyeM = Math.max(pilot.altitudeM, underM + 15)
    const depths: number[] = []
    const hazes: number[] = []
    for (
        let depthM = Math.min(400, Math.max(60, (eyeM - underM) / 2));
        depthM < RANGE_M;
        depthM *= STEP_RATIO
    ) {
        depths.push(depthM)
        hazes.push(Math.round(256 * (1 - Math.exp(-depthM / HAZE_M))))
    }

    const x0 = blockX(pilot.lon)
    const y0 = blockY(pilot.lat)
    const blockEastM = BLOCK_M * Math.cos(pilot.lat * RAD)
    const sin = Math.sin(facingDeg * RAD)
    const cos = Math.cos(facingDeg * RAD)
    // The sun stands to the left and a little behind, so that every heading has light and shade.
    const sunEast = Math.sin((facingDeg - 105) * RAD)
    const sunNorth = Math.cos((facingDeg - 105) * RAD)
    const linker = new RidgeLinker(columnPoints)
    const skyline: number[] = []
    const ranges = rangesM.map((): number[][] => [])

    const paintColumn = (pixelColumn: number): number => {
        const screenX = (pixelColumn + 0.5) * columnPoints
        const side = (screenX - lens.width / 2) / lens.focal
        const dx = (sin + side * cos) / blockEastM
        const dy = (side * sin - cos) / BLOCK_M
        const fall = CURVATURE * (1 + side * side)
        const slant = Math.sqrt(1 + side * side)
        let range = 0
        let rangeDepthM = rangesM[0] / slant
        let key = -1
        let { cells, samples } = store.blockAt(0)
        let seenY = Infinity
        let seenStep = 0
        let seenColor = haze
        let pixelRow = height - 1
        let out = 3 * (pixelRow * width + pixelColumn)

        for (
            let step = 0, steps = depths.length;
            step < steps && seenY > -1;
            step++
        ) {
            const depthM = depths[step]
            const x = x0 + dx * depthM
            const y = y0 + dy * depthM
            const column = x | 0
            const row = y | 0
            const here = row * BLOCK_COLUMNS + (column % BLOCK_COLUMNS)
            if (here !== key) ({ cells, samples } = store.blockAt((key = here)))
            let u = (x - column) * cells
            let v = (y - row) * cells
            const at = (v | 0) * (cells + 1) + (u | 0)
            u -= u | 0
            v -= v | 0
            const a = samples[at]
            const b = samples[at + 1]
            const c = samples[at + cells + 1]
            const twist = a - b - c + samples[at + cells + 2]
            let south = c - a + twist * u
            const elevM = (a + (b - a) * u + south * v) / 2
            const screenY =
                horizon + focal * ((eyeM - elevM) / depthM + fall * depthM)
            if (screenY >= seenY || a === UNKNOWN) continue

            let east = b - a + twist * v
            const isWater =
                east === 0 && south === 0 && store.isWaterLevel(key, a)
            if (depthM < SMOOTH_M || cells < COARSE_CELLS_BELOW) {
                // A cell's own slope would show it as a facet, so it is blended with the nearer neighbour's.
                const stride = cells + 1
                const i = at % stride
                if (u < 0.5 ? i > 0 : i < cells - 1) {
                    const next = u < 0.5 ? at - 1 : at + 1
                    const other =
                        (samples[next + 1] - samples[next]) * (1 - v) +
                        (samples[next + stride + 1] - samples[next + stride]) *
                            v
                    east += (other - east) * (u < 0.5 ? 0.5 - u : u - 0.5)
                }
                if (v < 0.5 ? at > cells : at < (cells - 1) * stride) {
                    const next = v < 0.5 ? at - stride : at + stride
                    const other =
                        (samples[next + stride] - samples[next]) * (1 - u) +
                        (samples[next + stride + 1] - samples[next + 1]) * u
                    south += (other - south) * (v < 0.5 ? 0.5 - v : v - 0.5)
                }
            }
            const riseEast = (east * cells) / (2 * blockEastM)
            const riseNorth = (-south * cells) / (2 * BLOCK_M)
            const steepness = riseEast * riseEast + riseNorth * riseNorth
            const light = lightOn(
                1.6 * (riseEast * sunEast + riseNorth * sunNorth),
                steepness,
            )
            let tint =
                ((elevM + BARE_M * (steepness < 1 ? steepness : 1)) /
                    TINT_STEP_M) |
                0
            tint = isWater
                ? TINTS
                : tint < 0
                  ? 0
                  : tint < TINTS
                    ? tint
                    : TINTS - 1
            const color = blend(
                swatch[tint * LIGHTS + ((light * LIGHTS) | 0)],
                haze,
                hazes[step],
            )

            const isBehindCrest = step - seenStep > HIDDEN_STEPS
            if (isBehindCrest && seenY < height)
                linker.add(screenX, seenY * rowPoints, depths[seenStep])
            for (
                ;
                rangeDepthM <= depthM;
                rangeDepthM = rangesM[++range] / slant
            ) {
                if (seenStep !== step - 1 || rangeDepthM < depths[seenStep])
                    continue
                const share =
                    (depthM - rangeDepthM) / (depthM - depths[seenStep])
                extend(
                    ranges[range],
                    screenX,
                    (screenY + (seenY - screenY) * share) * rowPoints,
                    columnPoints,
                )
            }
            const fromColor = isBehindCrest || step === 0 ? color : seenColor
            for (
                ;
                pixelRow >= 0 && pixelRow + 0.5 >= screenY;
                pixelRow--, out -= 3 * width
            ) {
                const rgb = blend(
                    color,
                    fromColor,
                    ((256 * (pixelRow + 0.5 - screenY)) / (seenY - screenY)) |
                        0,
                )
                pixels[out] = rgb >> 16
                pixels[out + 1] = rgb >> 8
                pixels[out + 2] = rgb
            }
            seenY = screenY
            seenStep = step
            seenColor = color
        }
        // The sky is drawn over the picture; this keeps its edge from showing a dark fringe.
        for (
            let spare = 0;
            spare < 6 && pixelRow >= 0;
            spare++, pixelRow--, out -= 3 * width
        ) {
            pixels[out] = seenColor >> 16
            pixels[out + 1] = seenColor >> 8
            pixels[out + 2] = seenColor
        }
        linker.nextColumn()
        skyline.push(screenX, Math.min(height, seenY) * rowPoints)
        return pixelRow + 1
    }

    let topRow = height - 1
    for (let column = 0; column < width; column++) {
        topRow = Math.min(topRow, paintColumn(column))
        if (column % 4 === 3) yield
    }
    return {
        picture: {
            width,
            height: height - topRow,
            pixels: pixels.subarray(3 * topRow * width),
        },
        top: topRow * rowPoints,
        skyline,
        ridges: linker.finish(),
        ranges,
    }
}
