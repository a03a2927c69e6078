import { LogWriter } from '@vario/services/local/log-writer'
import { MemoryFiles } from '../../support/memory-files'

const start = () => {
    const files = new MemoryFiles()
    const sync = jest.spyOn(files, 'sync')
    const writer = new LogWriter(files, 'log')
    const seconds = async (count: number, line = 'B\n') => {
        for (let second = 0; second < count; second++) {
            if (line) writer.add(line)
            await writer.flush()
            await new Promise(setImmediate)
        }
    }
    return { files, sync, seconds }
}

it('syncs within 10 s of a write, also when no other follows, and not again', async () => {
    const { sync, seconds } = start()
    await seconds(1)
    await seconds(8, '')
    expect(sync).toHaveBeenCalledTimes(1)
    await seconds(60, '')
    expect(sync).toHaveBeenCalledTimes(1)
})

it('goes on appending each second while a sync hangs', async () => {
    const { files, sync, seconds } = start()
    sync.mockReturnValue(new Promise(() => {}))
    await seconds(60)
    expect(files.peek('log')).toHaveLength(120)
    expect(sync).toHaveBeenCalledTimes(1)
})

it('fails each flush from a failed sync until one succeeds, and loses no line', async () => {
    const { files, sync, seconds } = start()
    sync.mockRejectedValue(new Error('I/O error'))
    await seconds(7)
    await expect(seconds(1)).rejects.toThrow('I/O error')
    await expect(seconds(1)).rejects.toThrow('I/O error')
    sync.mockResolvedValue()
    await seconds(1)
    expect(files.peek('log')).toHaveLength(20)
})
