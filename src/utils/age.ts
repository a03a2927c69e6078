/** How long ago something was, in its largest unit: "20 s", "5 min", "3 h", "2 d". */
export const ageText = (ageMs: number): string => {
    const seconds = Math.max(0, Math.floor(ageMs / 1000))
    if (seconds < 120) return `${seconds} s`
    if (seconds < 7200) return `${Math.floor(seconds / 60)} min`
    const hours = Math.floor(seconds / 3600)
    return hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} d`
}
