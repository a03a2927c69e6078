const KMH_PER_MS = 3.6

export const kmhOf = (speedMs: number): number => speedMs * KMH_PER_MS

export const msOf = (speedKmh: number): number => speedKmh / KMH_PER_MS
