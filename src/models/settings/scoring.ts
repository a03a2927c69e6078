import { RULE_SET_IDS } from '@vario/engine/scoring/rules'
import { setting } from './spec'
import { z } from 'zod'

export const scoringRules = setting({
    title: 'scoring rules',
    owner: 'pilot',
    schema: z.enum(RULE_SET_IDS),
    initial: 'xcontest',
})
