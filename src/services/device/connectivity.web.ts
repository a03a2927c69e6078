export const watchOnline = (listener: (isOnline: boolean) => void): void => {
    addEventListener('online', () => listener(true))
    addEventListener('offline', () => listener(false))
}

export const builtInServerUrl = (): string | null => location.origin
