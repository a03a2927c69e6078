export type VarioTransport = 'ble' | 'usb' | 'standIn'
/** Best first, for a device that sends several: LXWP0 gives only a rounded altitude. */
export const VARIO_PROTOCOLS = [
    'LK8EX1',
    'PRS',
    'XCTRC',
    'POV',
    'LXWP0',
] as const
export type VarioProtocol = (typeof VARIO_PROTOCOLS)[number]

export interface FoundDevice {
    id: string
    transport: VarioTransport
    name: string
}

export interface ExternalDevice extends FoundDevice {
    /** Null until it has sent a reading. */
    protocol: VarioProtocol | null
    /** ISO date and time. */
    lastSeenAt: string | null
}

export interface LinkListener {
    /** Any piece of the stream: lines arrive in fragments. */
    data(bytes: Uint8Array): void
    /** The link could not be made, or has ended. Never called before `connect` has returned. */
    failed(reason: string): void
}

export interface LinkConnection {
    /** Sample time, for a link that makes up its own data. */
    tick?(clockS: number): void
    /** Also gives up a connection that is still being made. */
    close(): void
}

/** One way of reaching an external vario. */
export interface VarioLink {
    /** Asks for permission where needed, and reports devices until `signal` aborts. Rejects with words for the pilot. */
    scan(
        found: (device: FoundDevice) => void,
        signal: AbortSignal,
    ): Promise<void>
    /**
     * Never asks for Bluetooth permission. `silentAttempts` counts the connections that timed out before the device
     * was first understood, so that a serial link can try its next speed.
     */
    connect(
        deviceId: string,
        listener: LinkListener,
        silentAttempts: number,
    ): LinkConnection
}

export interface LinkStatus {
    /** `lost` has had data before; `connecting` has not. */
    state: 'off' | 'connecting' | 'receiving' | 'lost'
    protocol: VarioProtocol | null
    lastLine: string | null
    /** Lines with a bad checksum or an implausible value. */
    droppedLines: number
    /** Why the last attempt failed. */
    problem: string | null
}
