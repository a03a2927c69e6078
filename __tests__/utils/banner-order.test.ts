import type { Banner } from '@vario/types/notices'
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

    it('lets no other news hide a danger', () => {
        expect(order('near', 'battery', 'beta')).toEqual([
            'near',
            'battery',
            'beta',
        ])
    })
})
