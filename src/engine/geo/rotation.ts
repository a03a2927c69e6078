export interface Vector {
    x: number
    y: number
    z: number
}

export const vector = (x = 0, y = 0, z = 0): Vector => ({ x, y, z })

/** A unit quaternion that takes a body's axes to east, north and up. It changes in place, and allocates nothing. */
export class Rotation {
    x = 0
    y = 0
    z = 0
    w = 1

    set(x: number, y: number, z: number, w: number): this {
        const scale = 1 / Math.sqrt(x * x + y * y + z * z + w * w)
        this.x = x * scale
        this.y = y * scale
        this.z = z * scale
        this.w = w * scale
        return this
    }

    copy({ x, y, z, w }: Rotation): this {
        return this.set(x, y, z, w)
    }

    /** Turns the body by this rotation vector, in radians about its own axes. */
    turn(rx: number, ry: number, rz: number): this {
        const { x, y, z, w } = this
        const angle = Math.sqrt(rx * rx + ry * ry + rz * rz)
        const c = angle > 0 ? angle / Math.tan(angle / 2) : 1
        return this.set(
            c * x + w * rx + y * rz - z * ry,
            c * y + w * ry + z * rx - x * rz,
            c * z + w * rz + x * ry - y * rx,
            c * w - x * rx - y * ry - z * rz,
        )
    }

    /** Sets `out` to a vector of the body's, on the earth's axes. */
    toEarth(x: number, y: number, z: number, out: Vector): Vector {
        return this.carry(this.w, x, y, z, out)
    }

    toBody(x: number, y: number, z: number, out: Vector): Vector {
        return this.carry(-this.w, x, y, z, out)
    }

    /** The small rotation vector, on the body's axes, that `turn` needs to get from `before` to here. */
    since(before: Rotation): Vector {
        const { x, y, z, w } = this
        const scale =
            2 / (before.w * w + before.x * x + before.y * y + before.z * z)
        return vector(
            scale * (before.w * x - before.x * w - before.y * z + before.z * y),
            scale * (before.w * y - before.y * w - before.z * x + before.x * z),
            scale * (before.w * z - before.z * w - before.x * y + before.y * x),
        )
    }

    private carry(
        w: number,
        vx: number,
        vy: number,
        vz: number,
        out: Vector,
    ): Vector {
        const { x, y, z } = this
        const tx = 2 * (y * vz - z * vy)
        const ty = 2 * (z * vx - x * vz)
        const tz = 2 * (x * vy - y * vx)
        out.x = vx + w * tx + y * tz - z * ty
        out.y = vy + w * ty + z * tx - x * tz
        out.z = vz + w * tz + x * ty - y * tx
        return out
    }
}
