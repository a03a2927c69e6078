import type { Fix } from './read-kml'
import { Cartesian3, type Primitive } from 'cesium'
import { type MeshData, createMesh, pointOf, quadIndices } from '../cesium/mesh'

/** What is drawn of a line, in seconds from its first fix. */
export interface Shown {
    fromS: number
    toS: number
}

export interface Stroke {
    widthPx: number
    /** GLSL for a `vec4`, from the line's own `color` and its `age`, from 0 at `toS` to 1 at `fromS`. */
    paint: string
    showsThroughGround?: boolean
}

/** A curtain reaches this far down; the ground hides what is too much. */
const CURTAIN_FOOT_M = -400

/** Four vertices for each stretch between two fixes: two at its start, then two at its end. */
const quadsAlong = (
    fixes: readonly Fix[],
    placeOf: (fix: number, side: number) => Cartesian3,
): Required<MeshData> => {
    const count = 4 * (fixes.length - 1)
    const positions = new Float64Array(3 * count)
    const seconds = new Float32Array(count)
    const colors = new Uint32Array(count)
    for (let vertex = 0; vertex < count; vertex++) {
        const fix = (vertex + 2) >> 2
        const { x, y, z } = placeOf(fix, vertex & 1)
        positions[3 * vertex] = x
        positions[3 * vertex + 1] = y
        positions[3 * vertex + 2] = z
        seconds[vertex] = (fixes[fix].t - fixes[0].t) / 1000
        colors[vertex] = fixes[(vertex >> 2) + 1].color
    }
    return {
        positions,
        indices: quadIndices(fixes.length - 1),
        attributes: { seconds, tint: new Uint8Array(colors.buffer) },
    }
}

const VERTEX_HEAD = `
    in float seconds;
    in vec4 tint;
    out float time;
    out vec3 color;
`

const fragmentOf = (paint: string, head = ''): string => `
    ${head}
    uniform float fromS;
    uniform float toS;
    in float time;
    in vec3 color;
    void main() {
        float age = (toS - time) / (toS - fromS);
        if (age < 0.0 || age > 1.0) discard;
        out_FragColor = ${paint};
    }
`

/** Each stretch is a strip that faces the eye, and overlaps the next so that corners have no gaps. */
const strokeVertex = (widthPx: number): string => `
    ${VERTEX_HEAD}
    in vec3 along;
    void main() {
        vec3 position = eyePosition().xyz;
        vec3 sight = normalize(position);
        vec3 side = normalize(cross(czm_viewRotation * along, sight) + 1e-6);
        vec2 corner = vec2(gl_VertexID & 1, (gl_VertexID >> 1) & 1) - 0.5;
        float pixel = 2.0 * czm_pixelRatio * abs(position.z) /
            (czm_projection[1][1] * czm_viewport.w);
        position += ${widthPx.toFixed(1)} * pixel *
            (corner.x * side + 0.6 * corner.y * cross(sight, side));
        // A little nearer to the eye, so that a distant, rough mesh does not swallow a low pass.
        gl_Position = czm_projection * vec4(0.99 * position, 1.0);
        time = seconds;
        color = tint.rgb;
    }
`

/** Gives a function that draws a line through the fixes. `shown` is read at each frame. */
export const lineThrough = (
    fixes: readonly Fix[],
): ((stroke: Stroke, shown: Shown) => Primitive) => {
    const points = fixes.map(pointOf)
    const mesh = quadsAlong(fixes, fix => points[fix])
    const along = new Float32Array(mesh.positions.length)
    const step = new Cartesian3()
    for (let i = 1; i < points.length; i++) {
        const { x, y, z } = Cartesian3.subtract(points[i], points[i - 1], step)
        for (let at = 12 * (i - 1); at < 12 * i; at += 3) {
            along[at] = x
            along[at + 1] = y
            along[at + 2] = z
        }
    }
    mesh.attributes.along = along
    return ({ widthPx, paint, showsThroughGround }, shown) =>
        createMesh(mesh, {
            vertex: strokeVertex(widthPx),
            fragment: fragmentOf(paint),
            uniforms: shown,
            depth: showsThroughGround ? 'overlay' : 'tested',
        })
}

/** A veil from the track down to the ground, which shows how high it is and over what. */
export const curtainUnder = (
    fixes: readonly Fix[],
    shown: Shown & { opacity: number },
): Primitive =>
    createMesh(
        quadsAlong(fixes, (fix, side) =>
            pointOf(
                side ? { ...fixes[fix], altM: CURTAIN_FOOT_M } : fixes[fix],
            ),
        ),
        {
            vertex: `
                ${VERTEX_HEAD}
                out float drop;
                void main() {
                    gl_Position = czm_projection * eyePosition();
                    time = seconds;
                    color = tint.rgb;
                    drop = float(gl_VertexID & 1);
                }
            `,
            fragment: fragmentOf(
                'vec4(mix(color, vec3(1.0), 0.45), opacity * (1.0 - age) * (1.0 - 0.9 * sqrt(drop)))',
                'uniform float opacity; in float drop;',
            ),
            uniforms: shown,
        },
    )
