declare module '*.jpg' {
    const dataUri: string
    export default dataUri
}
