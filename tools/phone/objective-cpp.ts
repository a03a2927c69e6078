import assert from 'node:assert/strict'
import { iosSpecHeader } from './contracts'
import { join } from 'node:path'
import { spawnSync } from 'node:child_process'
import { mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs'
import { run, tracked } from './run'

/** What the glue uses of React Native, each header after those that it needs. */
const REACT_NATIVE_HEADERS = [
    'React/Base/RCTDefines.h',
    'React/Base/RCTBridgeModule.h',
    'React/Base/RCTInvalidating.h',
    'ReactCommon/jsi/jsi/jsi.h',
    'ReactCommon/callinvoker/ReactCommon/SchedulerPriority.h',
    'ReactCommon/callinvoker/ReactCommon/CallInvoker.h',
    'ReactCommon/react/bridging/EventEmitter.h',
    'ReactCommon/react/nativemodule/core/ReactCommon/TurboModule.h',
    'ReactCommon/react/nativemodule/core/platform/ios/ReactCommon/RCTTurboModule.h',
].map(path => `node_modules/react-native/${path}`)

/** Any header but Foundation and the C++ library's, which are all that this machine can find. */
const FOREIGN_IMPORT = /^#(import|include) +(?!<Foundation\/|<\w+>).*$/gm

/**
 * Has clang compile the glue against GNUstep's Foundation, React Native's own headers and the generated spec, joined
 * into one file. Those headers also name UIKit, which is absent, so only what clang says of our own files counts.
 */
export const checkObjectiveCpp = (scratch: string): string => {
    const glue = tracked('ios/*.mm')
    const own = [...tracked('ios/FlightSensors/*.h'), ...glue]
    const specHeader = iosSpecHeader(scratch)
    const unit = join(scratch, 'glue.mm')
    writeFileSync(
        unit,
        [...REACT_NATIVE_HEADERS, specHeader, ...own]
            .map(
                file =>
                    `#line 1 "${file}"\n${readFileSync(file, 'utf8').replace(FOREIGN_IMPORT, '')}`,
            )
            .join('\n'),
    )
    // Debian's Objective-C runtime has no blocks of its own, so GNUstep is pointed to LLVM's.
    mkdirSync(join(scratch, 'objc'))
    symlinkSync('/usr/include/Block.h', join(scratch, 'objc/blocks_runtime.h'))
    const { stderr, error, signal } = spawnSync(
        'clang',
        [
            ...'-fsyntax-only -std=c++20 -fblocks -fobjc-arc -fobjc-runtime=gnustep-2.0'.split(
                ' ',
            ),
            ...'-DGNUSTEP -ferror-limit=0 -fno-caret-diagnostics'.split(' '),
            `-I${run('gnustep-config', '--variable=GNUSTEP_SYSTEM_HEADERS').trim()}`,
            `-idirafter${run('gcc', '-print-file-name=include').trim()}`,
            `-I${scratch}`,
            unit,
        ],
        { encoding: 'utf8' },
    )
    if (error) throw error
    assert(!signal, `clang ended with ${signal}`)
    const faults = stderr
        .split('\n')
        .filter(
            line =>
                /fatal error|^clang.*error/.test(line) ||
                (/ (error|warning): /.test(line) &&
                    own.some(file => line.startsWith(file))),
        )
    assert(faults.length === 0, faults.join('\n'))
    return `${glue.length} files`
}
