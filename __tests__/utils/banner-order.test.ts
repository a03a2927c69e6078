import type { Banner } from '@vario/types/notices'
import { Notices } from '@vario/services/core/notices'
import { rankBanners } from '@vario/utils/banner-order'

const place = { lat: 46, lon: 7 }
const BANNERS: Record<string, Omit<Banner, 'id' | 'text'>> = {
    inside: { level: 'danger' },
    cable: { level: 'danger', place },
    near: { level: 'warning', place },
    battery: { level: 'warning' },
    beta: { level: 'info' },
}
const order = (...raised: string[]) =>
    rankBanners(raised.map(id => ({ id, text: id, ...BANNERS[id] }))).map(
        ({ id }) => id,
    )

describe('the order of banners', () => {
    it('gives a new danger the top from a standing one', () => {
        expect(order('inside', 'cable')).toEqual(['cable', 'inside'])
        expect(order('cable', 'inside')).toEqual(['inside', 'cable'])
        expect(order('inside', 'near')).toEqual(['near', 'inside'])
    })

    it('counts entering a zone as new, and its countdown not', () => {
        const notices = new Notices()
        const topAfter = (id: string, kind: string, text = '') => {
            notices.raise({ id, text, ...BANNERS[kind] })
            return rankBanners(notices.banners.get())[0].id
        }
        topAfter('zone', 'near')
        expect(topAfter('cable', 'cable')).toBe('cable')
        expect(topAfter('zone', 'near', 'nearer')).toBe('cable')
        expect(topAfter('zone', 'inside')).toBe('zone')
        expect(topAfter('cable', 'cable', 'nearer')).toBe('zone')
    })

    it('lets no other news hide a danger', () => {
        expect(order('near', 'battery', 'beta')).toEqual([
            'near',
            'battery',
            'beta',
        ])
    })
})
