import type { Cluster } from './cluster'
import type { Gap } from './gaps'
import TinyQueue from 'tinyqueue'

/** All triangles with a corner in each of three clusters, in any order. */
export interface Branch {
    a: Cluster
    b: Cluster
    c: Cluster
    perimeterM: number
    /** None of them has a shorter gap. */
    gap: Gap
    /** None of them is longer. */
    boundM: number
    parent: Branch | null
    /** The greatest perimeter of its parts; -1 until it is divided. */
    partsM: number
}

/** Past this many waiting branches, about 20 MB, the search goes depth first, which needs no more room. */
const QUEUE_LIMIT = 200_000

const byPromise = (p: Branch, q: Branch): number => q.boundM - p.boundM

/** The branches still to search, the most promising first. */
export class BranchQueue {
    private readonly queue = new TinyQueue<Branch>([], byPromise)
    private readonly stack: Branch[] = []

    add(branch: Branch): void {
        if (this.queue.length < QUEUE_LIMIT) this.queue.push(branch)
        else this.stack.push(branch)
    }

    /** Takes a branch back if another now promises more, and says whether it did. */
    defers(branch: Branch): boolean {
        const rival = this.queue.peek()
        if (
            !rival ||
            rival.boundM <= branch.boundM ||
            this.queue.length >= QUEUE_LIMIT
        )
            return false
        this.queue.push(branch)
        return true
    }

    /** Nothing once no branch can beat `floorM`. */
    next(floorM: number): Branch | undefined {
        for (let branch = this.stack.pop(); branch; branch = this.stack.pop())
            if (branch.boundM > floorM) return branch
        const branch = this.queue.pop()
        return branch && branch.boundM > floorM ? branch : undefined
    }
}
