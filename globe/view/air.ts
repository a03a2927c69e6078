import { createMesh } from '../cesium/mesh'
import {
    Cartesian3,
    Color,
    EllipsoidGeometry,
    Material,
    type Scene,
    VertexFormat,
} from 'cesium'

const DAY = { haze: '#cfdfee', zenith: '#5b9be0', brightness: 1.04 }
const DUSK = { haze: '#4a5870', zenith: '#0e1626', brightness: 0.8 }
const SPACE = '#05080f'
/** The sky is painted on a shell about 300 km up, which the air's glow never reaches. */
const SHELL_M = 6_680_000

/** Haze grows with the way through the lowest air, so that far ridges fade one behind the other. */
const HAZE = `
    czm_material czm_getMaterial(czm_materialInput point) {
        czm_material material = czm_getDefaultMaterial(point);
        float inAir = length(point.positionToEyeEC) / (1.0 + max(0.0, czm_eyeHeight) / 7000.0);
        material.diffuse = haze.rgb;
        material.alpha = 1.0 - exp(-inAir / 42000.0);
        return material;
    }
`

const SKY = `
    uniform vec4 haze;
    uniform vec4 zenith;
    in vec3 sight;
    void main() {
        float height = max(1.0, czm_eyeHeight);
        float radius = length(czm_viewerPositionWC);
        float dip = acos(1.0 - height / radius);
        float over = dip + asin(dot(normalize(sight), czm_viewerPositionWC / radius));
        float space = smoothstep(2e4, 3e5, height);
        float glow = exp(-max(0.0, over - 0.02 * (1.0 - space)) / min(0.2, 3e4 / (radius * sin(dip))));
        out_FragColor = vec4(mix(mix(zenith.rgb, czm_backgroundColor.rgb, space), haze.rgb, glow), 1.0);
    }
`

/** Adds sky and haze, and gives a function that sets the theme: day, or dusk. */
export const addAir = (scene: Scene): ((dark: boolean) => void) => {
    const colors = { haze: new Color(), zenith: new Color() }
    const shell = EllipsoidGeometry.createGeometry(
        new EllipsoidGeometry({
            radii: new Cartesian3(SHELL_M, SHELL_M, SHELL_M),
            vertexFormat: VertexFormat.POSITION_ONLY,
        }),
    )
    scene.primitives.add(
        createMesh(
            {
                positions: new Float64Array(
                    shell?.attributes.position?.values ?? [],
                ),
                indices: new Uint32Array(shell?.indices ?? []),
            },
            {
                vertex: `
                    out vec3 sight;
                    void main() {
                        vec4 position = eyePosition();
                        sight = czm_inverseViewRotation * position.xyz;
                        gl_Position = czm_projection * position;
                    }
                `,
                fragment: SKY,
                uniforms: colors,
                backFacesOnly: true,
            },
        ),
    )
    const material = new Material({
        fabric: { uniforms: { haze: colors.haze }, source: HAZE },
    })
    scene.globe.material = material
    scene.backgroundColor = Color.fromCssColorString(SPACE)
    return dark => {
        const { haze, zenith, brightness } = dark ? DUSK : DAY
        material.uniforms.haze = Color.fromCssColorString(haze, colors.haze)
        Color.fromCssColorString(zenith, colors.zenith)
        scene.imageryLayers.get(0).brightness = brightness
    }
}
