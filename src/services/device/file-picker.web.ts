import type { InputFile } from '@vario/types/files'

const inputFile = (file: File): InputFile => ({
    name: file.name,
    size: file.size,
    read: async (start, end) =>
        new Uint8Array(await file.slice(start, end).arrayBuffer()),
})

/** Empty when the pilot cancels. */
export const pickFiles = (options: {
    multiple: boolean
}): Promise<InputFile[]> =>
    new Promise(resolve => {
        const input = document.createElement('input')
        input.type = 'file'
        input.multiple = options.multiple
        input.hidden = true
        const done = (): void => {
            resolve(Array.from(input.files ?? [], inputFile))
            input.remove()
        }
        input.addEventListener('change', done)
        input.addEventListener('cancel', done)
        // Safari loses the events of an input that is not in the page.
        document.body.append(input)
        input.click()
    })
