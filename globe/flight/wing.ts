import type { FlightPath } from './path'
import {
    Cartesian3,
    HeadingPitchRoll,
    Math as Maths,
    Matrix4,
    type Primitive,
    Transforms,
} from 'cesium'
import { createMesh, pointOf, quadIndices } from '../cesium/mesh'

type Point = [forward: number, left: number, up: number]
type Quad = [corners: Point[], color: number]

const CELLS = 14
/** Colours are `aabbggrr`. */
const CLOTH = 0xff00d6ff
const NOSE = 0xff2b35e8
const WHITE = 0xffffffff
const RIGGING = 0xff302820
/** The wing is drawn larger than life, at this share of its distance, so that it shows from any range. */
const SCALE_PER_M = 1 / 16
const GRAVITY = 9.81
const MAX_BANK = 0.7

/** A point of the canopy: `span` runs from −1 to 1, and `chord` from 0 at the nose to 1. The pilot is at 0. */
const canopy = (span: number, chord: number): Point => [
    (0.5 - chord) * 0.42 * Math.sqrt(1 - 0.85 * span * span),
    0.85 * Math.sin(span * 1.05),
    0.85 * Math.cos(span * 1.05) + 0.08 * Math.sin(Math.PI * chord ** 0.6),
]

const shapeOfWing = (cloth: number, nose: number): Quad[] => {
    const quads: Quad[] = []
    const chords = [0, 0.22, 0.55, 1]
    for (let cell = 0; cell < CELLS; cell++) {
        const spans = [cell, cell + 1].map(rib => (2 * rib) / CELLS - 1)
        const isTip = cell < 2 || cell >= CELLS - 2
        for (let i = 1; i < chords.length; i++) {
            const corners = spans.flatMap(span => [
                canopy(span, chords[i - 1]),
                canopy(span, chords[i]),
            ])
            quads.push([corners, isTip || i === 1 ? nose : cloth])
        }
    }
    const strut = (from: Point, to: Point, width: number): void => {
        for (const axis of [0, 1, 2]) {
            const corners = [from, to].flatMap(end =>
                [-width, width].map(
                    by =>
                        end.map((value, i) =>
                            i === axis ? value + by : value,
                        ) as Point,
                ),
            )
            quads.push([corners, RIGGING])
        }
    }
    for (const span of [-0.95, -0.4, 0.4, 0.95])
        strut([0, 0, 0], canopy(span, 0.4), 0.005)
    strut([-0.1, 0, 0.02], [0.2, 0, -0.03], 0.05)
    strut([-0.04, 0, 0], [-0.05, 0, 0.16], 0.04)
    return quads
}

/** In a pilot's own colour, or else in yellow and red. */
export const createWing = (own?: number): Primitive => {
    const quads = own ? shapeOfWing(own, WHITE) : shapeOfWing(CLOTH, NOSE)
    const colors = quads.flatMap(([corners, color]) => corners.map(() => color))
    return createMesh(
        {
            positions: new Float64Array(quads.flatMap(([each]) => each.flat())),
            indices: quadIndices(quads.length),
            attributes: {
                tint: new Uint8Array(new Uint32Array(colors).buffer),
            },
        },
        {
            vertex: `
                in vec4 tint;
                out vec3 color;
                void main() {
                    // Pulled towards the eye, so that the oversized wing does not sink into a slope.
                    gl_Position = czm_projection * vec4(0.9 * eyePosition().xyz, 1.0);
                    color = tint.rgb * (0.6 + 0.44 * position3DLow.z);
                }
            `,
            fragment: `
                in vec3 color;
                void main() { out_FragColor = vec4(color, 1.0); }
            `,
            depth: 'solid',
        },
    )
}

/** Puts the wing on the track, heading along it and banked as its turn demands. */
export const placeWing = (
    wing: Primitive,
    path: FlightPath,
    t: number,
    eye: Cartesian3,
    size: number,
): void => {
    const point = pointOf(path.placeAt(t))
    const { heading, speedMs } = path.courseAt(t, 2)
    const turnPerS =
        Maths.negativePiToPi(
            path.courseAt(t + 2000, 2).heading -
                path.courseAt(t - 2000, 2).heading,
        ) / 4
    const bank = Math.atan((speedMs * turnPerS) / GRAVITY)
    wing.modelMatrix = Matrix4.multiplyByUniformScale(
        Transforms.headingPitchRollToFixedFrame(
            point,
            // Cesium's heading 0 points east.
            new HeadingPitchRoll(
                heading - Math.PI / 2,
                0,
                Maths.clamp(bank, -MAX_BANK, MAX_BANK),
            ),
        ),
        Cartesian3.distance(point, eye) * SCALE_PER_M * size,
        new Matrix4(),
    )
}
