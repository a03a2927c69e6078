/** Fits the factors of a few terms whose sum should give a value, by weighted least squares. */
export class LeastSquares {
    /** The normal equations, with the right-hand side as the last column. */
    private readonly rows: number[][]

    constructor(private readonly size: number) {
        this.rows = Array.from({ length: size }, () =>
            new Array<number>(size + 1).fill(0),
        )
    }

    add(terms: readonly number[], value: number, weight: number): void {
        const { rows, size } = this
        for (let row = 0; row < size; row++) {
            const factor = weight * terms[row]
            const cells = rows[row]
            for (let column = 0; column < size; column++)
                cells[column] += factor * terms[column]
            cells[size] += factor * value
        }
    }

    /** Null where the data leave a factor open. */
    solve(): number[] | null {
        const { size } = this
        const rows = this.rows.map(row => row.slice())
        for (let pivot = 0; pivot < size; pivot++) {
            if (!(rows[pivot][pivot] > 1e-9 * this.rows[pivot][pivot]))
                return null
            for (let row = 0; row < size; row++) {
                if (row === pivot) continue
                const factor = rows[row][pivot] / rows[pivot][pivot]
                for (let column = pivot; column <= size; column++)
                    rows[row][column] -= factor * rows[pivot][column]
            }
        }
        return rows.map((row, index) => row[size] / row[index])
    }
}
