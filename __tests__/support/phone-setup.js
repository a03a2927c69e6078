// @exodus/bytes takes a global Buffer to mean Node, and then trusts Expo's UTF-8-only TextDecoder. A phone has no Buffer.
const mockPlatform =
    '../../node_modules/@exodus/bytes/fallback/platform.native.js'

jest.doMock(mockPlatform, () => {
    const { Buffer } = globalThis
    globalThis.Buffer = undefined
    const platform = jest.requireActual(mockPlatform)
    globalThis.Buffer = Buffer
    return platform
})
