import type { ReplaceAnswer } from '@vario/types/imports'
import { namedFile } from '../../../../fixtures/files'
import { outcomeWords } from '@vario/utils/import-text'
import { sortFiles } from '@vario/services/data/importer/sort-files'
import { zipSync } from 'fflate'
import { type App, Phone } from '../../../support/phone'
import { CUP_SAMPLE, OPENAIR_SAMPLE } from '../../../../fixtures/aero'
import { hgtBytes, makeTile } from '../../../../fixtures/terrain'

const IGC = `AXXX\nHFDTE200626\n${[0, 1, 2, 3, 4].map(minute => `B120${minute}00460${minute}000N00700000EA0${2000 - 60 * minute}0${2000 - 60 * minute}`).join('\n')}`
const TONES = 'tone=0,400,600,50\ntone=5,900,200,50'
const edition = (name: string, copies: number) =>
    namedFile(name, `${OPENAIR_SAMPLE}\n`.repeat(copies))

let app: App
const told = () =>
    app.importer.outcomes.get().map(each => outcomeWords(each).headline)
const counts = () => app.settings.importedFiles.get().map(({ count }) => count)
const answering = (answer: ReplaceAnswer) => {
    const asked = jest.fn()
    app.importer.question.watch(question => {
        if (!question) return
        asked(question, app.preflight())
        app.importer.answer(answer)
    })
    return asked
}

beforeEach(async () => void (app = await new Phone().launch()))

it('takes each file to where it belongs, whatever it is called', async () => {
    await app.importer.take([
        namedFile('log', IGC),
        namedFile('N45E006.hgt', hgtBytes(makeTile('', () => 500))),
        namedFile('notes.rtf', '{\\rtf1 hello}'),
        namedFile('mine.txt', TONES),
        namedFile(
            'region.zip',
            zipSync({
                'info.txt': Buffer.from('Fly safely'),
                'alps.txt': Buffer.from(OPENAIR_SAMPLE),
                'alps.cup': Buffer.from(CUP_SAMPLE),
            }),
        ),
    ])
    expect(told()).toEqual([
        'Imported N45E006',
        expect.stringMatching(
            /^Not imported. notes.rtf: it is a formatted text/,
        ),
        'The vario now plays mine.',
        'Imported alps.txt: 2 airspaces.',
        'Imported alps.cup: 4 waypoints, 1 route.',
        expect.stringMatching(/^Flight book: 1 \w+ imported/),
    ])
    expect(app.importer.step.get()).toBeNull()
    await app.idle()
})

it.each<[ReplaceAnswer, number[]]>([
    ['replace', [22]],
    ['keepBoth', [22, 20]],
    ['keepOld', [20]],
])('asks about a file of the same name: %s', async (answer, kept) => {
    const asked = answering(answer)
    await app.importer.take([edition('France.txt', 10)])
    expect(asked).not.toHaveBeenCalled()
    await app.importer.take([edition('france (1).txt', 11)])
    expect(asked).toHaveBeenCalledWith(
        expect.objectContaining({ count: 22, hasFarFewer: false }),
        expect.arrayContaining(['Import not finished']),
    )
    expect(counts()).toEqual(kept)
    expect(app.preflight()).not.toContain('Import not finished')
})

it('asks about a chosen replacement only when it has far fewer records', async () => {
    const asked = answering('keepOld')
    const replace = (copies: number) =>
        app.importer.take(
            [edition(`${copies}.txt`, copies)],
            app.settings.importedFiles.get()[0],
        )
    await replace(20)
    await replace(19)
    expect([asked.mock.calls, counts()]).toEqual([[], [38]])
    await replace(13)
    expect(asked.mock.calls[0][0]).toMatchObject({
        count: 26,
        hasFarFewer: true,
    })
    expect(counts()).toEqual([38])
})

it('stops in the middle of a question, and takes the next files as ever', async () => {
    await app.importer.take([edition('a.txt', 1)])
    const stop = app.importer.question.watch(
        question => question && app.importer.cancel(),
    )
    await app.importer.take([edition('a.txt', 2), edition('b.txt', 3)])
    expect([counts(), told()]).toEqual([[2], []])
    stop()
    await app.importer.take([edition('b.txt', 3)])
    expect(counts()).toEqual([6, 2])
})

it("leaves a screen its own files and the unknown, and parts off what is plainly another's", async () => {
    const files = [
        namedFile('a.txt', TONES),
        namedFile('b.txt', 'Dear pilot'),
        namedFile('c.txt', OPENAIR_SAMPLE),
        namedFile('d.txt', IGC),
    ]
    expect(await sortFiles('tones', files)).toEqual({
        own: files.slice(0, 2),
        others: files.slice(2),
    })
})
