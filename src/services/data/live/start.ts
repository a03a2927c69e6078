// PLACEHOLDER
export const startLiveTracking = async (): Promise<void> => {}
