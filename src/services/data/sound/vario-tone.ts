import type { Base } from '@vario/services/data/base'
import type { Quiet } from './quiet'
import type { ToneRule } from '@vario/types/sound'
import type { Unit } from '@vario/services/data/unit'
import { activeProfileOf } from './profiles'
import { levelOfVolume } from '@vario/engine/tone/beep-planner'
import type { Output, Speaker } from './speaker'

/** The test must be repeated this often, so the real tone returns by itself when the screen that tests is gone or asleep. */
export const TEST_REPEAT_MS = 100
const TEST_LIFETIME_S = 0.4

const watchEngine = ({ engine }: Output): boolean => engine.watch()

/** Sounds the climb, and says on the pre-flight line when it cannot be heard. */
export class VarioTone implements Unit {
    readonly name = 'The vario tone'
    readonly isVital = true
    private rule: ToneRule | null = null
    private climbMs: number | null = null
    private testEndS = -Infinity
    private wasRunning = true

    constructor(
        private readonly base: Base,
        readonly speaker: Speaker,
        private readonly quiet: Quiet,
    ) {}

    start(): void {
        const { settings, status } = this.base
        settings.sound.watch(() => (this.rule = null))
        status.switchedOff.watch(off =>
            this.speaker.use(({ engine }) =>
                off ? engine.sleep() : engine.wake(),
            ),
        )
        this.speaker.muted.watch(this.reviewVolumes)
        settings.volumes.watch(this.reviewVolumes)
        this.reviewVolumes()
    }

    climb(climbMs: number | null): void {
        const { comingMs } = this.base.computer.variometer
        this.climbMs = climbMs === null ? null : climbMs + comingMs
        this.speaker.use(this.plan)
    }

    tick(): void {
        const running = this.speaker.use(watchEngine) ?? false
        if (running === this.wasRunning) return
        this.wasRunning = running
        const { notices, devices } = this.base
        notices.setPreflight(
            'no-sound',
            running
                ? null
                : { label: 'No sound', detail: devices.noSoundAdvice },
        )
    }

    reset(): void {
        this.climb(null)
    }

    /** Plays a climb rate in place of the real one, muted or not, with no hysteresis. */
    test(rule: ToneRule, climbMs: number): void {
        this.speaker.use(({ engine, planner }) => {
            engine.wake()
            const { nowS } = engine
            this.testEndS = nowS + TEST_LIFETIME_S
            planner.update(nowS, rule, climbMs, this.level, false)
        })
    }

    readonly endTest = (): void => {
        this.testEndS = -Infinity
        this.reset()
    }

    private get level(): number {
        return levelOfVolume(this.base.settings.volumes.get().varioVol)
    }

    private readonly plan = ({ engine, planner }: Output): void => {
        const { nowS } = engine
        if (nowS < this.testEndS) return
        this.rule ??= activeProfileOf(this.base.settings.sound.get())
        const silent =
            this.speaker.muted.get() || this.quiet.reason.get() !== null
        planner.update(nowS, this.rule, this.climbMs, silent ? 0 : this.level)
    }

    private readonly reviewVolumes = (): void => {
        const { settings, notices } = this.base
        const { varioVol, generalVol } = settings.volumes.get()
        notices.setPreflight(
            'vario-silent',
            varioVol === 0
                ? {
                      label: 'Vario volume 0',
                      detail: 'The vario makes no sound. Raise its volume in Settings, under Sound.',
                  }
                : this.speaker.muted.get()
                  ? {
                        label: 'Muted',
                        detail: 'The vario tone is off, and alerts still sound. Tap Unmute to hear it.',
                    }
                  : null,
        )
        notices.setPreflight(
            'alerts-silent',
            generalVol === 0
                ? {
                      label: 'Alert volume 0',
                      detail: 'Alerts make no sound. Raise the general volume in Settings, under Sound.',
                  }
                : null,
        )
    }
}
