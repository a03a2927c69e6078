import { checkBundle } from './bundles'
import { checkNames } from './names'
import { checkObjectiveCpp } from './objective-cpp'
import { join } from 'node:path'
import { messageOf } from '@vario/utils/errors'
import { tmpdir } from 'node:os'
import { checkAutolinking, checkCodegen } from './contracts'
import {
    checkGradle,
    checkKotlin,
    checkObjectiveC,
    checkSwift,
    checkXml,
} from './syntax'
import { mkdtempSync, rmSync } from 'node:fs'

// Everything that can be checked about the phone app without a phone SDK. Arguments pick checks by name.
const scratch = mkdtempSync(join(tmpdir(), 'vario-phone-'))

const CHECKS: Record<string, () => string> = {
    codegen: () => checkCodegen(scratch),
    names: checkNames,
    'autolinking android': () => checkAutolinking('android'),
    'autolinking ios': () => checkAutolinking('ios'),
    'syntax kotlin': checkKotlin,
    'syntax swift': checkSwift,
    'syntax objective-c': checkObjectiveC,
    'syntax objective-c++': () => checkObjectiveCpp(scratch),
    'syntax gradle': checkGradle,
    'syntax xml': checkXml,
    'bundle android': () => checkBundle('android', scratch),
    'bundle ios': () => checkBundle('ios', scratch),
}

const asked = process.argv.slice(2)
const chosen = Object.entries(CHECKS).filter(
    ([name]) => asked.length === 0 || asked.some(word => name.includes(word)),
)
let failed = 0
for (const [name, check] of chosen) {
    try {
        console.log(`ok    ${name}: ${check()}`)
    } catch (error) {
        failed++
        console.log(`FAIL  ${name}: ${messageOf(error)}`)
    }
}
rmSync(scratch, { recursive: true })
console.log(`phone: ${chosen.length - failed} passed, ${failed} failed`)
process.exitCode = failed > 0 ? 1 : 0
