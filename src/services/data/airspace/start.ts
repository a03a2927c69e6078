import { OBSTACLE_CAUTION } from '@vario/utils/aero-text'
import { computer } from '@vario/services/data/cockpit/computer'
import { reportError } from '@vario/services/device/crash-reports'
import { aeroLibrary, libraryRevision } from './library'
import { checkAlerts, resetAlerts } from './alerts'
import { clearBanner, raiseBanner } from '@vario/services/data/cockpit/notices'
import { importedFiles, loadImports } from './imports'

let noticed = aeroLibrary()

/** Each notice comes once for each change, so a dismissed one stays away. */
const updateNotices = (): void => {
    const library = aeroLibrary()
    if (library.obstacleCount === 0) clearBanner('obstacle-caution')
    else if (library.obstacles !== noticed.obstacles)
        raiseBanner({
            id: 'obstacle-caution',
            level: 'info',
            text: OBSTACLE_CAUTION,
            actionLabel: 'OK',
        })

    const lost = importedFiles.get().filter(({ id }) => id in library.faults)
    if (lost.length === 0) clearBanner('import-lost')
    else if (library.faults !== noticed.faults)
        raiseBanner({
            id: 'import-lost',
            level: 'warning',
            text: `Not loaded, so no alerts from: ${lost.map(({ name }) => name).join(', ')}. Replace it in Data import.`,
            actionLabel: 'OK',
        })
    noticed = library
}

/** Starts the alerts. The imported files load in the background, between sensor samples. */
export const startAeroData = async (): Promise<void> => {
    computer.on('second', state => {
        try {
            checkAlerts(state)
        } catch (error) {
            reportError(error)
        }
    })
    computer.on('reset', resetAlerts)
    libraryRevision.watch(updateNotices)
    loadImports().catch(reportError)
}
