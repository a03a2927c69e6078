import type { Place } from '../flight/read-kml'
import {
    Appearance,
    BlendingState,
    BoundingSphere,
    Cartesian3,
    ComponentDatatype,
    CullFace,
    Geometry,
    GeometryAttribute,
    GeometryAttributes,
    GeometryInstance,
    Primitive,
} from 'cesium'

export const pointOf = ({ lat, lon, altM }: Place): Cartesian3 =>
    Cartesian3.fromDegrees(lon, lat, altM)

export interface MeshData {
    positions: Float64Array
    indices: Uint32Array
    /** Further values of each vertex, by their names in the vertex shader. Bytes arrive as 0 to 1. */
    attributes?: Record<string, Float32Array | Uint8Array>
}

export interface Shading {
    /** Finds the vertex in eye coordinates with `eyePosition()`. */
    vertex: string
    fragment: string
    /** Read at each frame. */
    uniforms?: object
    /** `solid` hides what lies behind it; `overlay` shows through mountains. */
    depth?: 'solid' | 'tested' | 'overlay'
    backFacesOnly?: boolean
}

const VERTEX_HEAD = `
    in vec3 position3DHigh;
    in vec3 position3DLow;
    in float batchId;
    vec4 eyePosition() {
        return czm_modelViewRelativeToEye *
            czm_translateRelativeToEye(position3DHigh, position3DLow);
    }
`

const QUAD = [0, 1, 2, 2, 1, 3]

/** Two triangles for each four vertices. */
export const quadIndices = (quads: number): Uint32Array =>
    new Uint32Array(6 * quads).map(
        (_, i) => 4 * Math.floor(i / 6) + QUAD[i % 6],
    )

/** Triangles with shaders of our own. Meshes are blended in the order in which they join the scene. */
export const createMesh = (
    { positions, indices, attributes = {} }: MeshData,
    {
        vertex,
        fragment,
        uniforms,
        depth = 'tested',
        backFacesOnly = false,
    }: Shading,
): Primitive => {
    const columns = Object.entries<Float64Array | Float32Array | Uint8Array>({
        position: positions,
        ...attributes,
    }).map(([name, values]) => [
        name,
        new GeometryAttribute({
            componentDatatype:
                values instanceof Float64Array
                    ? ComponentDatatype.DOUBLE
                    : values instanceof Float32Array
                      ? ComponentDatatype.FLOAT
                      : ComponentDatatype.UNSIGNED_BYTE,
            componentsPerAttribute: (3 * values.length) / positions.length,
            normalize: values instanceof Uint8Array,
            values,
        }),
    ])
    const geometry = new Geometry({
        attributes: Object.assign(
            new GeometryAttributes(),
            Object.fromEntries(columns),
        ),
        indices,
        // Cesium reads any array of numbers here.
        boundingSphere: BoundingSphere.fromVertices(
            positions as unknown as number[],
        ),
    })
    const appearance = new Appearance({
        translucent: false,
        vertexShaderSource: VERTEX_HEAD + vertex,
        fragmentShaderSource: fragment,
    })
    return new Primitive({
        geometryInstances: new GeometryInstance({ geometry }),
        appearance: Object.assign(appearance, {
            uniforms,
            getRenderState: () => ({
                depthTest: { enabled: depth !== 'overlay' },
                depthMask: depth === 'solid',
                cull: { enabled: backFacesOnly, face: CullFace.FRONT },
                blending: BlendingState.ALPHA_BLEND,
            }),
        }),
        asynchronous: false,
        allowPicking: false,
        compressVertices: false,
    })
}
