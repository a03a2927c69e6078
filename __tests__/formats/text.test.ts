import { finishJob } from '@vario/engine/job'
import {
    decodeText,
    decodeTextInSteps,
    encodeTextInSteps,
} from '@vario/formats/text'

const TEXT = 'a'.repeat(16_383) + 'é Zürich 46°\n'.repeat(5000)

describe.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a mark', Buffer.from(`\ufeff${TEXT}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(TEXT, 'latin1')],
])('%s', (_name, buffer) => {
    const bytes = Uint8Array.from(buffer)
    it('decodes at once', () => expect(decodeText(bytes)).toBe(TEXT))
    it('decodes in steps', () =>
        expect(finishJob(decodeTextInSteps(bytes))).toBe(TEXT))
})

it.each(['', TEXT, `a${'🪂'.repeat(20_000)}`])(
    'encodes in steps as in one go, also where a step ends inside a letter (%#)',
    text => {
        const bytes = finishJob(encodeTextInSteps(text))
        expect(Buffer.from(text).equals(bytes)).toBe(true)
    },
)
