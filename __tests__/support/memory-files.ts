import { MemoryDisk } from '../../tools/desk/memory'

/** Files in memory, whose writes can be made to fail part-way. */
export class MemoryFiles extends MemoryDisk {
    /** Asked at each write: how many bytes get through before it fails, or null for no fault. */
    fault: (path: string, length: number) => number | null = () => null

    override async writeAt(path: string, offset: number, bytes: Uint8Array) {
        const through = this.fault(path, bytes.length)
        await super.writeAt(
            path,
            offset,
            bytes.subarray(0, through ?? bytes.length),
        )
        if (through !== null) throw new Error('No space left on device')
    }
}
