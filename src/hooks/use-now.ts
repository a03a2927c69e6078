import { useEffect, useState } from 'react'

/** The wall clock, renewed each second while `running`. For showing ages. */
export const useNow = (running: boolean): number => {
    const [now, setNow] = useState(Date.now)
    useEffect(() => {
        if (!running) return
        setNow(Date.now())
        const timer = setInterval(() => setNow(Date.now()), 1000)
        return () => clearInterval(timer)
    }, [running])
    return now
}
