export const watchBackOnline = (listener: () => void): void =>
    addEventListener('online', listener)

export const builtInServerUrl = (): string | null => location.origin
