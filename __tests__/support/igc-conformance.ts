import IGCParser from 'igc-parser'

const HEADING = [
    /^AX[A-Z0-9]{2}([A-Z0-9]{3}){1,2}(-.*)?$/,
    /^HFDTEDATE:(0[1-9]|[12]\d|3[01])(0[1-9]|1[0-2])\d\d,\d\d$/,
    /^HFPLTPILOTINCHARGE:./,
    /^HFCM2CREW2:./,
    /^HFGTYGLIDERTYPE:./,
    /^HFGIDGLIDERID:./,
    /^HFDTMGPSDATUM:WGS84$/,
    /^HFRFWFIRMWAREVERSION:./,
    /^HFRHWHARDWAREVERSION:./,
    /^HFFTYFRTYPE:[^,]+,[^,]+$/,
    /^HFGPSRECEIVER:([^,]+,){3}[^,]+$/,
    /^HFPRSPRESSALTSENSOR:([^,]+,){2}[^,]+$/,
    /^HFFRS/,
    /^HFALGALTGPS:ELL$/,
    /^HFALPALTPRESSURE:ISA$/,
    /^I023638FXA3940SIU$/,
]
const FIX =
    /^B([01]\d|2[0-3])([0-5]\d)([0-5]\d)([0-8]\d[0-5]\d{4}|9000000)[NS]((0\d\d|1[0-7]\d)[0-5]\d{4}|18000000)[EW](A[-\d]\d{4}[-\d]\d{4}|V[-\d]\d{4}00000)\d{5}$/

/** Where a log breaks the FAI specification. It shares no code with the app's reader or writer. */
export const igcFaults = (text: string): string[] => {
    const lines = text.split('\r\n')
    const faults = lines.pop() === '' ? [] : ['the last line has no CRLF']
    let lastS = NaN
    lines.forEach((line, index) => {
        const fault = (what: string) =>
            faults.push(`line ${index + 1}, ${what}: ${line}`)
        if (line.length > 99) fault('too long')
        if (/[^ -}]|[$*!\\^]/.test(line)) fault('a forbidden character')
        if (index < HEADING.length)
            return HEADING[index].test(line) || fault('not the required header')
        if (/^L[A-Z0-9]{3}/.test(line)) return
        const fix = FIX.exec(line)
        if (!fix) return fault('not a B record')
        const seconds =
            Number(fix[1]) * 3600 + Number(fix[2]) * 60 + Number(fix[3])
        const stepS = (seconds - lastS + 86_400) % 86_400
        if (stepS === 0 || stepS > 43_200) fault('time does not rise')
        if (/^B.{6}0{7}.0{8}/.test(line)) fault('position 0/0')
        lastS = seconds
    })
    return Number.isNaN(lastS) ? [...faults, 'no fix'] : faults
}

/** Passes the log through the conformance check, and through igc-parser in strict mode. */
export const expectValidIgc = (log: string | Uint8Array) => {
    const text = Buffer.from(log).toString('latin1')
    expect(igcFaults(text).slice(0, 5)).toEqual([])
    return IGCParser.parse(text, { lenient: false })
}
