import type { Job } from '@vario/engine/job'
import type { ParseProblem } from '@vario/types/files'
import type {
    AeroData,
    Airspace,
    DataKind,
    Obstacle,
    Route,
    Waypoint,
} from '@vario/types/aero'

/** Far more than any real file has; it bounds the memory that a wrong file can take. */
const MAX_PROBLEMS = 10_000
const QUOTED_LENGTH = 60

/** One record cannot be read. Any other error refuses the whole file. */
export class BadRecord extends Error {}

/** A file's text, shortened for a message. */
export const quoted = (text: string): string =>
    `"${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}"`

/** Takes a text format line by line. `line` gets no empty lines, and may throw `BadRecord`. */
export interface LineReader {
    line(text: string, lineNumber: number): void
    end?(): void
}

export interface LineFormat {
    kind: DataKind
    /** Without a header, the telling line and those before it are records. */
    hasHeader: boolean
    /** A reader, if this line tells that the file is in this format. */
    open(text: string, findings: Findings): LineReader | null
}

/** Takes a file's text in pieces of a few kilobytes. */
export interface TextReader {
    write(piece: string): Job<void>
    end(): void
}

/** What has been read from a file so far. */
export class Findings implements AeroData {
    /** Null until the content has told. */
    kind: DataKind | null = null
    readonly airspaces: Airspace[] = []
    readonly waypoints: Waypoint[] = []
    readonly routes: Route[] = []
    readonly obstacles: Obstacle[] = []
    private readonly listed: ParseProblem[] = []
    private unlisted = 0
    private source = ''

    /** `title` names a route that has no name of its own. */
    constructor(readonly title: string) {}

    /** Starts on a file. Problems carry its name, if it is one of several. */
    begin(name: string | null): void {
        this.kind = null
        this.source = name === null ? '' : ` (in ${name})`
    }

    note(line: number, message: string): void {
        if (this.listed.length < MAX_PROBLEMS)
            this.listed.push({ line, message: message + this.source })
        else this.unlisted++
    }

    /** Reads one record; a bad one becomes a problem. */
    attempt(line: number, read: () => void): void {
        try {
            read()
        } catch (error) {
            if (!(error instanceof BadRecord)) throw error
            this.note(line, `Left out: ${error.message}`)
        }
    }

    get problems(): ParseProblem[] {
        const problems = [...this.listed].sort((a, b) => a.line - b.line)
        if (this.unlisted > 0)
            problems.push({
                line: problems[problems.length - 1].line,
                message: `${this.unlisted} more problems follow`,
            })
        return problems
    }
}
