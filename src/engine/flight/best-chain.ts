/** Enough to reach back past a burst of wild values, and few enough that a log of nothing else reads quickly. */
const CANDIDATES = 12

/** Just under all, so that it never pays to leave out a part that fits. */
const BRIDGE_SHARE = 0.95

interface Part {
    /** How much speaks for it. */
    readonly weight: number
}

/**
 * What it is worth to go from one part straight to a later one: -Infinity where
 * they cannot both be true. `bridge` is nearly the weight of the parts between,
 * which a link may claim if it shows them to be false however long they last.
 */
export type Link<Piece> = (from: Piece, to: Piece, bridge: number) => number

/** A chain of parts, by its last one. */
export interface Chain<Piece> {
    last: Piece
    before: Chain<Piece> | null
    worth: number
    /** The weight of all parts up to its last, in the chain or not. */
    weighed: number
}

/** A chain's parts, first to last. */
export const partsOf = <Piece>(chain: Chain<Piece> | null): Piece[] => {
    const parts: Piece[] = []
    for (let at = chain; at; at = at.before) parts.push(at.last)
    return parts.reverse()
}

/**
 * A recording that is broken into parts, some of them false. Finds the parts
 * that fit together and weigh most, wherever the false ones lie.
 */
export class BestChain<Piece extends Part> {
    /** The best ones, best first, and the newest. */
    private chains: Chain<Piece>[] = []

    private weighed = 0

    constructor(private readonly link: Link<Piece>) {}

    get best(): Chain<Piece> | null {
        return this.chains[0] ?? null
    }

    add(part: Piece): void {
        const chain = this.endingIn(part)
        const kept = this.chains.slice(0, CANDIDATES)
        const at = kept.findIndex(({ worth }) => worth <= chain.worth)
        kept.splice(at < 0 ? kept.length : at, 0, chain)
        this.chains = kept
        this.weighed = chain.weighed
    }

    /** The best chain if `part`, which is still growing, ended now. */
    bestWith(part: Piece): Chain<Piece> {
        const { best } = this
        const chain = this.endingIn(part)
        return best && best.worth > chain.worth ? best : chain
    }

    private endingIn(last: Piece): Chain<Piece> {
        let before: Chain<Piece> | null = null
        let most = 0
        for (const chain of this.chains) {
            const bridge = BRIDGE_SHARE * (this.weighed - chain.weighed)
            const worth = chain.worth + this.link(chain.last, last, bridge)
            if (worth > most) {
                before = chain
                most = worth
            }
        }
        return {
            last,
            before,
            worth: most + last.weight,
            weighed: this.weighed + last.weight,
        }
    }
}
