/** Takes the place of Cesium's createTaskProcessorWorker: a worker's function stays a function. */
export default task => task
