import Choice from '@vario/components/atoms/Choice'
import { RULE_SETS } from '@vario/engine/scoring/rules'
import React from 'react'
import type { RuleSetId } from '@vario/types/score'

interface RulesChoiceProps {
    value: RuleSetId
    onChange: (rules: RuleSetId) => void
}

const OPTIONS = Object.values(RULE_SETS).map(({ id, name }) => ({
    value: id,
    label: name,
}))

const RulesChoice: React.FC<RulesChoiceProps> = props => (
    <Choice label="Scoring rules" options={OPTIONS} {...props} />
)

export default RulesChoice
