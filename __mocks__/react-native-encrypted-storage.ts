const items = new Map<string, string>()

export default {
    getItem: async (key: string) => items.get(key),
    setItem: async (key: string, text: string) => void items.set(key, text),
}
