import { MemoryTexts } from '../../../tools/desk/memory'
import { Phone } from '../../support/phone'
import { Setting } from '@vario/services/local/settings'
import fc from 'fast-check'
import { saveSite } from '@vario/services/data/altimeter/sites'
import { setting } from '@vario/models/settings/spec'
import { z } from 'zod'
import { decodeSetting, encodeSetting } from '@vario/models/setting-text'
import { routes, sound, volumes } from '@vario/models/settings'

const VOLUME = setting({
    title: 'volume',
    owner: 'pilot',
    schema: z.number().max(100),
    initial: 50,
})
const SITES = Array.from({ length: 50 }, (_, i) => ({
    id: `site-${i}`,
    name: `Site ${10 + i}`,
    lat: 46,
    lon: 8,
    elevM: 1000 + i,
    kind: 'start' as const,
}))
const { id: _id, ...NEW_SITE } = { ...SITES[0], name: 'Zugspitze' }

let store: MemoryTexts
beforeEach(() => void (store = new MemoryTexts()))

const reopen = async (spec = VOLUME) => {
    const opened = new Setting(store, 'setting/volume', spec)
    await opened.load()
    return opened
}

describe('a setting', () => {
    it('keeps a value, with its format version, across a restart', async () => {
        await (await reopen()).set(70)
        expect((await reopen()).get()).toBe(70)
        expect(store.texts.get('setting/volume')).toBe(
            '{"version":1,"value":70}',
        )
    })

    it('migrates by itself, step by step', async () => {
        await (await reopen()).set(7)
        const third = {
            ...VOLUME,
            migrations: [
                (old: unknown) => 10 * Number(old),
                (old: unknown) => 1 + Number(old),
            ],
        }
        const migrated = await reopen(third)
        expect([migrated.get(), migrated.health.get()]).toEqual([71, 'sound'])
        await migrated.set(5)
        expect(store.texts.get('setting/volume')).toBe(
            '{"version":3,"value":5}',
        )
        expect((await reopen(third)).get()).toBe(5)
    })

    it('goes back to the old value when it cannot be stored', async () => {
        const opened = await reopen()
        jest.spyOn(store, 'setItem').mockRejectedValueOnce(
            new Error('disk full'),
        )
        await expect(opened.set(70)).rejects.toThrow('disk full')
        expect(opened.get()).toBe(50)
    })

    it.each([
        '',
        '{"version":1,"val',
        '{"version":1,"value":7',
        '{"version":2,"value":1}',
        '{"version":1,"value":"loud"}',
    ])('sets %j aside, and starts from the default', async text => {
        await store.setItem('setting/volume', text)
        const opened = await reopen()
        expect([opened.get(), opened.health.get()]).toEqual([50, 'lost'])
        await opened.set(10)
        expect(store.texts.get('unreadable/setting/volume')).toBe(text)
    })

    it('takes no write while its damaged text cannot be set aside', async () => {
        await store.setItem('setting/volume', 'garbage')
        const write = jest
            .spyOn(store, 'setItem')
            .mockRejectedValue(new Error('disk full'))
        await expect((await reopen()).set(10)).rejects.toThrow(
            'could not be read',
        )
        expect(write.mock.calls.map(([key]) => key)).not.toContain(
            'setting/volume',
        )
    })
})

describe('a damaged text', () => {
    it('loses only the bad field or record', () => {
        expect(
            decodeSetting(
                volumes,
                '{"version":1,"value":{"varioVol":"x","generalVol":5}}',
            ),
        ).toEqual({
            value: { varioVol: 80, generalVol: 5 },
            loss: 'part',
        })
        const point = { climbMs: 0, freqHz: 500, cycleMs: 600, dutyPct: 50 }
        const good = {
            id: 'a',
            name: 'A',
            preset: false,
            liftMs: 1,
            preLiftMs: 0,
            sinkMs: -1,
            points: [point, point],
        }
        const own = [
            { ...good, points: [point, { ...point, freqHz: 0 }, point] },
            good,
            { ...good, liftMs: -5 },
        ]
        expect(
            decodeSetting(sound, encodeSetting(sound, { activeId: 'a', own }))
                .value,
        ).toEqual({
            activeId: 'a',
            own: [good],
        })
    })

    it('wherever it is cut, gives exactly the records that were whole, and says so', () => {
        const waypoint = {
            id: 'w',
            name: 'Col',
            lat: 46.125,
            lon: 8.25,
            elevM: 1450,
            description: '',
        }
        const all = ['a', 'b', 'c'].map(id => ({
            id,
            name: id,
            waypoints: [waypoint, waypoint, waypoint],
        }))
        const text = encodeSetting(routes, all)
        fc.assert(
            fc.property(fc.nat(text.length - 1), length => {
                const cut = text.slice(0, length)
                const { value, loss } = decodeSetting(routes, cut)
                expect(value).toEqual(
                    all.filter(route => cut.includes(JSON.stringify(route))),
                )
                expect(loss).not.toBe('none')
            }),
            { seed: 1, numRuns: 300 },
        )
    })
})

describe('the pilot’s sites', () => {
    const phoneWithSites = async (value: unknown[]) => {
        const phone = new Phone()
        await phone.settings.setItem(
            'setting/sites',
            JSON.stringify({ version: 1, value }),
        )
        return phone
    }

    it('lose one invalid site among 50, which is said at each start until it has been seen', async () => {
        const phone = await phoneWithSites(
            SITES.with(20, { ...SITES[20], lat: null as never }),
        )
        await phone.launch()
        const app = await phone.launch()
        expect(app.settings.sites.get()).toEqual(SITES.toSpliced(20, 1))
        expect(app.bannerTexts()).toEqual([
            'Damaged, so some may be missing: sites',
        ])
        app.notices.act('settings damaged')
        await app.idle()
        expect((await phone.launch()).bannerTexts()).toEqual([])
    })

    it('are not overwritten after the store failed to answer', async () => {
        const phone = await phoneWithSites(SITES)
        const read = jest
            .spyOn(phone.settings, 'getItem')
            .mockRejectedValue(new Error('busy'))
        const app = await phone.launch()
        expect(app.bannerTexts()).toEqual([
            'Could not be read, and cannot be changed: all your settings',
        ])
        await expect(saveSite(app.settings, NEW_SITE)).rejects.toThrow(
            'could not be read',
        )

        read.mockRestore()
        await expect(saveSite(app.settings, NEW_SITE)).rejects.toThrow(
            'Try again',
        )
        await saveSite(app.settings, NEW_SITE)
        app.notices.act('settings unread')
        await new Promise(setImmediate)
        expect(app.bannerTexts()).toEqual([])
        expect((await phone.launch()).settings.sites.get()).toHaveLength(51)
    })
})
