/** An element of one record. Its name is in lower case, without a prefix such as `kml:`. */
export interface XmlElement {
    name: string
    line: number
    attributes: Record<string, string>
    text: string
    children: XmlElement[]
}

/** The elements that are records in a format, and the way to read one, which may throw `BadRecord`. */
export interface XmlRecords {
    names: string[]
    read(record: XmlElement): void
}

/** The elements of this name, at any depth. */
export const descendants = (
    element: XmlElement,
    name: string,
    found: XmlElement[] = [],
): XmlElement[] => {
    for (const child of element.children) {
        if (child.name === name) found.push(child)
        else descendants(child, name, found)
    }
    return found
}

export const childText = (element: XmlElement, name: string): string =>
    element.children.find(child => child.name === name)?.text.trim() ?? ''

export const attribute = (
    element: XmlElement,
    name: string,
): string | undefined =>
    element.attributes[name] ?? element.attributes[name.toUpperCase()]
