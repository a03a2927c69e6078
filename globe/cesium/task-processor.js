import Event from '@cesium/engine/Source/Core/Event.js'
import createVerticesFromHeightmap from '@cesium/engine/Source/Workers/createVerticesFromHeightmap.js'
import incrementallyBuildTerrainPicker from '@cesium/engine/Source/Workers/incrementallyBuildTerrainPicker.js'

const TASKS = { createVerticesFromHeightmap, incrementallyBuildTerrainPicker }

/**
 * Takes the place of Cesium's TaskProcessor, since a WebView may refuse workers to
 * a page from a file. The two tasks that terrain needs take a few milliseconds.
 */
export default class TaskProcessor {
    static taskCompletedEvent = new Event()

    constructor(name) {
        this.name = name
    }

    async scheduleTask(parameters) {
        if (!TASKS[this.name])
            throw new Error(`Cesium's task ${this.name} is not bundled`)
        return TASKS[this.name](parameters, [])
    }
}
