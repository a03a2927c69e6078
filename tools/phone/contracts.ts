import assert from 'node:assert/strict'
import { run } from './run'
import { basename, join } from 'node:path'
import { existsSync, readFileSync, readdirSync } from 'node:fs'

const filesUnder = (folder: string): string[] =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(file =>
        join(folder, file),
    )

const find = (files: string[], name: string): string => {
    const file = files.find(each => basename(each) === name)
    assert(file, `${name} is missing`)
    return file
}

const read = (files: string[], name: string): string =>
    readFileSync(find(files, name), 'utf8')

const captures = (text: string, pattern: RegExp): string[] =>
    [...text.matchAll(pattern)].map(match => match[1])

/** Each method of an Objective-C text, as its selector. */
const selectors = (text: string): string[] =>
    captures(text, /^- \(void\)([^;{]+)/gm).map(
        head => captures(head, /(\w+:)/g).join('') || head.trim(),
    )

/** The files that React Native's codegen makes of the specs. It runs once. */
const generatedIn = (scratch: string): string[] => {
    const out = join(scratch, 'codegen')
    if (!existsSync(out))
        run(
            'node',
            'node_modules/react-native/scripts/generate-codegen-artifacts.js',
            ...['-p', '.', '-t', 'all', '-o', out],
        )
    return filesUnder(out)
}

export const iosSpecHeader = (scratch: string): string =>
    find(
        generatedIn(scratch).filter(file => file.includes('/ios/')),
        'VarioSpecs.h',
    )

/** Holds the native modules against what codegen generates. */
export const checkCodegen = (scratch: string): string => {
    const generated = generatedIn(scratch)
    const kotlin = filesUnder('android/app/src/main/java')
    let methods = 0

    for (const name of ['FlightSensors', 'UsbSerial']) {
        const spec = read(generated, `Native${name}Spec.java`)
        const module = read(kotlin, `${name}Module.kt`)
        for (const method of captures(spec, /public abstract \w+ (\w+)\(/g)) {
            assert(
                module.includes(`override fun ${method}(`),
                `${name}Module.kt lacks ${method}`,
            )
            methods++
        }
        assert.deepEqual(
            new Set(captures(module, /\b(emit\w+)\(/g)),
            new Set(captures(spec, /void (emit\w+)\(/g)),
        )
    }

    const header = readFileSync(iosSpecHeader(scratch), 'utf8')
    const [protocol] = captures(
        header,
        /@protocol NativeFlightSensorsSpec([^]*?)@end/g,
    )
    const implemented = selectors(
        readFileSync('ios/FlightSensors/VFFlightSensors.mm', 'utf8'),
    )
    for (const selector of selectors(protocol)) {
        assert(
            implemented.includes(selector),
            `VFFlightSensors.mm lacks ${selector}`,
        )
        methods++
    }
    assert.match(read(generated, 'RCTModuleProviders.mm'), /VFFlightSensors/)
    return `${methods} methods implemented`
}

/** Asks for the libraries that Gradle and CocoaPods will link. */
export const checkAutolinking = (platform: 'android' | 'ios'): string => {
    const config: {
        dependencies: Record<string, { platforms: Record<string, unknown> }>
    } = JSON.parse(
        run(
            'npx',
            'expo-modules-autolinking',
            'react-native-config',
            '--json',
            '--platform',
            platform,
        ),
    )
    const linked = Object.keys(config.dependencies).filter(
        name => config.dependencies[name].platforms[platform],
    )
    for (const name of [
        'expo',
        'react-native-audio-api',
        'react-native-ble-plx',
        '@dr.pogodin/react-native-fs',
    ]) {
        assert(linked.includes(name), `${name} is not linked`)
    }
    const firebaseFile =
        platform === 'ios'
            ? 'ios/VarioFlight/GoogleService-Info.plist'
            : 'android/app/google-services.json'
    assert.equal(
        linked.includes('@react-native-firebase/app'),
        existsSync(firebaseFile),
        'Firebase is linked only with its file',
    )

    const { modules }: { modules: { packageName: string }[] } = JSON.parse(
        run(
            'npx',
            'expo-modules-autolinking',
            'resolve',
            '--json',
            '--platform',
            platform === 'ios' ? 'apple' : platform,
        ),
    )
    for (const name of ['expo-location', 'expo-sqlite']) {
        assert(
            modules.some(module => module.packageName === name),
            `${name} is not linked`,
        )
    }
    run('npx', 'expo-modules-autolinking', 'verify', '--platform', platform)
    return `${linked.length + modules.length} libraries`
}
