import AsyncStorage from '@react-native-async-storage/async-storage'
import { z } from 'zod'
import { defineSetting, loadSettings } from '@vario/services/local/settings'

const reopen = async () => {
    await loadSettings()
    return defineSetting('volume', z.number().max(100), 50)
}

beforeEach(() => AsyncStorage.clear())

it('keeps a value, with its format version, across a restart', async () => {
    await (await reopen()).set(70)
    expect((await reopen()).get()).toBe(70)
    expect(JSON.parse(await AsyncStorage.getItem('setting/volume'))).toEqual({
        version: 1,
        value: 70,
    })
})

it('goes back to the old value when it cannot be stored', async () => {
    const setting = await reopen()
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(
        new Error('disk full'),
    )
    await expect(setting.set(70)).rejects.toThrow('disk full')
    expect(setting.get()).toBe(50)
})

it.each([
    '{"version":1,"val',
    '{"version":2,"value":1}',
    '{"version":1,"value":"loud"}',
])('sets %s aside, and starts from the default', async text => {
    await AsyncStorage.setItem('setting/volume', text)
    const setting = await reopen()
    expect(setting.get()).toBe(50)
    await setting.set(10)
    expect(await AsyncStorage.getItem('unreadable/setting/volume')).toBe(text)
})
