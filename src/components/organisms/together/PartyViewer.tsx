import type { Companion } from '@vario/hooks/together/use-party'
import DebriefTable from './DebriefTable'
import GlobePanel from '@vario/components/organisms/globe/GlobePanel'
import PartyGraphs from './PartyGraphs'
import PartyMap from './PartyMap'
import PartyReadout from '@vario/components/molecules/together/PartyReadout'
import PlaybackBar from '@vario/components/organisms/globe/PlaybackBar'
import PlaybackLayout from '@vario/components/molecules/globe/PlaybackLayout'
import { ShownFlightContext } from '@vario/context/shown-flight-context'
import TabPages from '@vario/components/molecules/common/TabPages'
import TimeButton from '@vario/components/molecules/together/TimeButton'
import { usePartyGlobe } from '@vario/hooks/globe-view/use-globe-content'
import { usePlayback } from '@vario/hooks/globe-view/use-playback'
import { usePlaybackClock } from '@vario/hooks/together/use-playback-clock'
import { type Alignment, timelineOf } from '@vario/engine/book/together'
import React, { useMemo, useState } from 'react'

interface PartyViewerProps {
    party: readonly Companion[]
}

const DAY_MIN = 1440

/** Several flights under one playback: on the globe, on the map, as graphs and as a table. */
const PartyViewer: React.FC<PartyViewerProps> = ({ party }) => {
    const [page, setPage] = useState('globe')
    const [alignment, setAlignment] = useState<Alignment>('clock')
    const [leader, setLeader] = useState(0)
    const timelines = useMemo(() => {
        const flights = party.map(({ profile, flight }) => ({
            t: profile.t,
            utcOffsetMin: flight.utcOffsetMin ?? 0,
        }))
        return {
            clock: timelineOf(flights, 'clock'),
            takeoff: timelineOf(flights, 'takeoff'),
        }
    }, [party])
    const timeline = timelines[alignment]
    const { startT, endT, shiftsMs } = timeline
    const lineUp = useMemo(() => ({ shiftsMs, leader }), [shiftsMs, leader])
    const [playback, actions] = usePlayback(startT, endT)
    const { t, isPlaying } = playback
    const globe = usePartyGlobe(party)
    usePlaybackClock(playback, isPlaying && page !== 'globe', actions.follow)

    const realign = (): void => {
        const next = alignment === 'clock' ? 'takeoff' : 'clock'
        const to = timelines[next]
        setAlignment(next)
        // The followed pilot stays where they are.
        const sameT = t + shiftsMs[leader] - to.shiftsMs[leader]
        actions.seek(
            t === startT
                ? to.startT
                : Math.max(to.startT, Math.min(to.endT, sameT)),
        )
    }
    const show = (next: string): void => {
        setPage(next)
        actions.seek(t)
    }
    const follow = (pilot: number): void => {
        setLeader(pilot)
        actions.chooseCamera('follow')
    }
    // Time since take-off is what a clock reads in a zone whose midnight is the take-off.
    const shown = useMemo(
        () =>
            alignment === 'clock'
                ? party[0].flight
                : {
                      ...party[0].flight,
                      utcOffsetMin: -(startT / 60_000) % DAY_MIN,
                  },
        [party, alignment, startT],
    )
    const moment = {
        party,
        lineUp,
        t,
        isFollowing: playback.camera === 'follow',
    }
    // Hidden pages stay mounted, and are spared the playback.
    const ifShown = (key: string): number => (page === key ? t : startT)

    const pages = (
        <TabPages
            current={page}
            onChange={show}
            pages={[
                {
                    key: 'globe',
                    title: 'Globe',
                    content: (
                        <GlobePanel
                            query={globe}
                            playback={{
                                ...playback,
                                lineUp,
                                isPlaying: isPlaying && page === 'globe',
                            }}
                            onTime={actions.follow}
                        />
                    ),
                },
                {
                    key: 'map',
                    title: 'Map',
                    content: <PartyMap {...moment} t={ifShown('map')} />,
                },
                {
                    key: 'graphs',
                    title: 'Graphs',
                    content: (
                        <PartyGraphs
                            {...{ party, timeline }}
                            t={ifShown('graphs')}
                            onSeek={actions.seek}
                        />
                    ),
                },
                {
                    key: 'table',
                    title: 'Table',
                    content: <DebriefTable party={party} />,
                },
            ]}
        />
    )
    return (
        <ShownFlightContext value={shown}>
            <PlaybackLayout picture={pages}>
                {page !== 'table' && (
                    <PlaybackBar
                        {...{ startT, endT, playback, actions }}
                        time={
                            <TimeButton
                                {...{ t, alignment }}
                                onPress={realign}
                            />
                        }>
                        <PartyReadout {...moment} onFollow={follow} />
                    </PlaybackBar>
                )}
            </PlaybackLayout>
        </ShownFlightContext>
    )
}

export default PartyViewer
