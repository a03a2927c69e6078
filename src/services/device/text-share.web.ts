export const canShareText = 'share' in navigator

export const copyText = async (text: string): Promise<void> => {
    if (!isSecureContext)
        throw new Error('Copying needs HTTPS: select the text instead')
    await navigator.clipboard.writeText(text)
}

export const shareText = (text: string): Promise<void> =>
    navigator.share({ text }).catch((error: Error) => {
        // Closing the share sheet is no failure.
        if (error.name !== 'AbortError') throw error
    })
