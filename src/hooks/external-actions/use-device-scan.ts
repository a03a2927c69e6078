import { runtime } from '@vario/services/data/instance'
import type { FoundDevice, VarioTransport } from '@vario/types/external'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'

const { varioLinks } = runtime.devices

/** The ways to an external vario that this phone or browser has. */
export const transports = Object.keys(varioLinks) as VarioTransport[]

/** A vario advertises at least once a second, and scanning costs battery. The rest is time to answer the permission question. */
const SCAN_MS = 20_000

export const useDeviceScan = (
    transport: VarioTransport,
): {
    devices: FoundDevice[]
    scan: UseMutationResult<void, Error, void>
    /** Ends the scan and empties its list. */
    dismiss: () => void
} => {
    const [devices, setDevices] = useState<FoundDevice[]>([])
    const running = useRef<AbortController>(null)
    useEffect(() => () => running.current?.abort(), [])

    const add = (found: FoundDevice): void =>
        setDevices(known =>
            known.some(({ id }) => id === found.id) ? known : [...known, found],
        )

    const scan = useMutation({
        mutationFn: async () => {
            const controller = (running.current = new AbortController())
            const timer = setTimeout(() => controller.abort(), SCAN_MS)
            setDevices([])
            await varioLinks[transport]
                ?.scan(add, controller.signal)
                .finally(() => clearTimeout(timer))
        },
    })
    const dismiss = (): void => {
        running.current?.abort()
        scan.reset()
        setDevices([])
    }
    return { devices, scan, dismiss }
}
