const fs = require('node:fs')
const path = require('node:path')
const { root } = require('./install')

const changedAfter = (file, time) => {
    const stat = fs.statSync(file, { throwIfNoEntry: false })
    if (!stat) return false
    return (
        stat.mtimeMs > time ||
        (stat.isDirectory() &&
            fs
                .readdirSync(file)
                .some(name => changedAfter(path.join(file, name), time)))
    )
}

/** Whether `output` is missing, or older than anything in `inputs`. Paths start at the project's root. */
const isStale = (output, inputs) => {
    const built = fs.statSync(path.join(root, output), {
        throwIfNoEntry: false,
    })
    return (
        !built ||
        [...inputs, 'package-lock.json'].some(input =>
            changedAfter(path.join(root, input), built.mtimeMs),
        )
    )
}

module.exports = { isStale }
