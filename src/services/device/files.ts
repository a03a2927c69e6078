// PLACEHOLDER
import type { FileStore } from '@vario/types/files'

export const files: FileStore = {
    read: async () => null,
    write: async () => {},
    append: async () => {},
    list: async () => [],
    remove: async () => {},
}
