export const randomBytes = (count: number): Uint8Array =>
    crypto.getRandomValues(new Uint8Array(count))

/** A browser has no keychain: only this origin can read its storage. */
export const readSecret = async (name: string): Promise<string | null> =>
    localStorage.getItem(`secret/${name}`)

export const writeSecret = async (name: string, text: string): Promise<void> =>
    localStorage.setItem(`secret/${name}`, text)
