/** A node of the small tree that is built for one placemark or style. */
export interface KmlElement {
  name: string;
  /** The `id` attribute, or the `name` attribute of a data field. */
  id: string | undefined;
  text: string;
  children: KmlElement[];
}

/** Follows `names` from `element`, taking the first matching child at each level. */
export function findElement(
  element: KmlElement | undefined,
  ...names: string[]
): KmlElement | undefined {
  return names.reduce(
    (parent, name) => parent?.children.find((child) => child.name === name),
    element,
  );
}

export function findText(element: KmlElement | undefined, ...names: string[]): string | undefined {
  return findElement(element, ...names)?.text.trim();
}

export function filterChildren(element: KmlElement | undefined, name: string): KmlElement[] {
  return element?.children.filter((child) => child.name === name) ?? [];
}
