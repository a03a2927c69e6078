import {
    type CodegenTypes,
    type TurboModule,
    TurboModuleRegistry,
} from 'react-native'

export type UsbSerialDevice = {
    /** Vendor and product id in hex, as "0403:6015". Unlike the device's path, it survives replugging. */
    id: string
    /** The product name, or '' when Android does not give it. */
    name: string
}

/** A serial port over USB, on Android only. One port is open at a time. */
export interface Spec extends TurboModule {
    /** The attached devices that have a serial driver. Asks for no permission. */
    listDevices(): Promise<UsbSerialDevice[]>
    /**
     * Opens the device's first port as 8N1 with DTR set, in place of any open port. Asks for the device's permission
     * at most once each time it is plugged in. Rejects with words for the pilot when it is absent or refused.
     */
    open(id: string, baudRate: CodegenTypes.Int32): Promise<void>
    /** Closes the port and gives up a pending `open`, without `onClosed`. Does nothing when there is neither. */
    close(): void
    /** Received bytes, in base64. */
    readonly onData: CodegenTypes.EventEmitter<string>
    /** The port was unplugged or failed; carries the reason. */
    readonly onClosed: CodegenTypes.EventEmitter<string>
}

export default TurboModuleRegistry.get<Spec>('UsbSerial')
