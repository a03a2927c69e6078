import { checkGlide } from '@vario/engine/terrain/glide'
import { finishJob } from '@vario/engine/job'
import { loadTerrainFolder } from '../../terrain/folder'
import { typedNumber } from '@vario/utils/typed-number'
import {
    bearingDeg,
    boundsAround,
    distanceM,
    travel,
} from '@vario/engine/geo/sphere'

const LIMITS = {
    latitude: [-90, 90],
    longitude: [-180, 180],
    altitude: [-500, 20_000],
    ratio: [0.1, 1000],
} as const

/** No wing glides farther, and the tiles under a longer line would fill the memory. */
const LONGEST_KM = 1000

const numbers = (
    option: string,
    text: string,
    names: (keyof typeof LIMITS)[],
): number[] => {
    const parts = names.length > 1 ? text.split(',') : [text]
    if (parts.length !== names.length)
        throw new Error(
            `${option} takes ${names.join(',')} with decimal points, not "${text}"`,
        )
    return names.map((name, index) => {
        const [min, max] = LIMITS[name]
        const parsed = typedNumber(name, min, max).safeParse(parts[index])
        if (!parsed.success)
            throw new Error(`${option}: ${parsed.error.issues[0].message}`)
        return parsed.data
    })
}

const rounded = (value: number | null, digits: number): number | null =>
    value === null ? null : Number(value.toFixed(digits))

export const glide = async (options: {
    terrain: string
    from: string
    to: string
    ratio: string
}): Promise<void> => {
    const [lat, lon, altitudeM] = numbers('--from', options.from, [
        'latitude',
        'longitude',
        'altitude',
    ])
    const [toLat, toLon] = numbers('--to', options.to, [
        'latitude',
        'longitude',
    ])
    const [ratio] = numbers('--ratio', options.ratio, ['ratio'])
    const pilot = { lat, lon, altitudeM }
    const target = { lat: toLat, lon: toLon }
    const lengthM = distanceM(pilot, target)
    if (lengthM > LONGEST_KM * 1000)
        throw new Error(
            `the target is ${Math.round(lengthM / 1000)} km away; the limit is ${LONGEST_KM} km`,
        )

    const middle = travel(pilot, bearingDeg(pilot, target), lengthM / 2)
    const store = await loadTerrainFolder(
        options.terrain,
        boundsAround(middle, lengthM / 2 + 1),
    )
    const ground = store.groundAt(lat, lon)
    const check = finishJob(checkGlide(store, pilot, target, ratio))
    console.log(
        JSON.stringify({
            groundM: rounded(ground?.certain ? ground.elevM : null, 1),
            arrivalM: rounded(check.arrivalM, 1),
            blockedAtKm: rounded(
                check.blockedAtM === null ? null : check.blockedAtM / 1000,
                3,
            ),
            certain: check.certain,
        }),
    )
}
