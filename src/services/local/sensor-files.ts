import type { FileStore } from '@vario/types/files'
import { isFlightId } from '@vario/models/flight-id'

const FOLDER = 'sensors/v1'
/** Small enough to be read in one go. */
const PIECE_BYTES = 500_000
const LENGTH_BYTES = 4

interface Piece {
    name: string
    size: number
}

const flightOf = ({ name }: Piece): string => name.split('.')[0]

/**
 * Each flight's raw samples, as numbered pieces that hold gzip members, each after its length. A piece is added to only
 * in the run that began it, so a kill or a failed write can spoil nothing but its end. Make one call at a time.
 */
export class SensorFiles {
    /** Oldest first. */
    private pieces: Piece[] = []
    private open: Piece | null = null

    constructor(private readonly store: FileStore) {}

    /** Each flight's bytes, oldest flight first. */
    get sizes(): Map<string, number> {
        const sizes = new Map<string, number>()
        for (const piece of this.pieces)
            sizes.set(
                flightOf(piece),
                (sizes.get(flightOf(piece)) ?? 0) + piece.size,
            )
        return sizes
    }

    async load(): Promise<void> {
        this.pieces = (await this.store.list(FOLDER))
            .filter(piece => isFlightId(flightOf(piece)))
            .sort((a, b) => (a.name < b.name ? -1 : 1))
    }

    async add(id: string, member: Uint8Array): Promise<void> {
        const bytes = new Uint8Array(LENGTH_BYTES + member.length)
        new DataView(bytes.buffer).setUint32(0, member.length)
        bytes.set(member, LENGTH_BYTES)
        const { open } = this
        const piece =
            open && flightOf(open) === id && open.size < PIECE_BYTES
                ? open
                : this.begin(id)
        this.open = null
        await this.store.append(`${FOLDER}/${piece.name}`, bytes)
        piece.size += bytes.length
        this.open = piece
    }

    /** Hands on the flight's whole members. */
    async read(
        id: string,
        take: (member: Uint8Array) => Promise<void>,
    ): Promise<void> {
        for (const { name } of this.piecesOf(id)) {
            const bytes =
                (await this.store.read(`${FOLDER}/${name}`)) ?? new Uint8Array()
            const view = new DataView(
                bytes.buffer,
                bytes.byteOffset,
                bytes.length,
            )
            for (let at = LENGTH_BYTES; at < bytes.length;) {
                const end = at + view.getUint32(at - LENGTH_BYTES)
                // A loss of power can leave zeros where the last write was to go.
                if (end === at || end > bytes.length) break
                await take(bytes.subarray(at, end))
                at = end + LENGTH_BYTES
            }
        }
    }

    async remove(id: string): Promise<void> {
        this.open = null
        for (const piece of this.piecesOf(id)) {
            await this.store.remove(`${FOLDER}/${piece.name}`)
            this.pieces = this.pieces.filter(each => each !== piece)
        }
    }

    private piecesOf(id: string): Piece[] {
        return this.pieces.filter(piece => flightOf(piece) === id)
    }

    private begin(id: string): Piece {
        const last = this.piecesOf(id).pop()?.name.split('.')[1] ?? 0
        const piece = {
            name: `${id}.${String(Number(last) + 1).padStart(5, '0')}`,
            size: 0,
        }
        this.pieces.push(piece)
        return piece
    }
}
