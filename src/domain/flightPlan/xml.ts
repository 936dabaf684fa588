import {parseXml, XmlElement, XmlError} from '@rgrove/parse-xml';

import {ImportError} from './flightPlan';

export type {XmlElement};

export function parseRootElement(text: string): XmlElement {
  try {
    return parseXml(text).root!;
  } catch (error) {
    // Nesting deep enough to overflow the stack has no line number.
    throw new ImportError({
      code: 'malformedXml',
      line: error instanceof XmlError ? error.line : 1,
    });
  }
}

/** The name without its namespace prefix, which each tool chooses freely. */
export function getLocalName({name}: XmlElement): string {
  return name.slice(name.indexOf(':') + 1);
}

export function listChildren(parent: XmlElement | undefined): XmlElement[] {
  return (parent?.children ?? []).filter(
    (child): child is XmlElement => child instanceof XmlElement,
  );
}

/** Elements at a path of local names under `parent`, in document order. */
export function findAll(
  parent: XmlElement | undefined,
  name: string,
  ...deeperNames: string[]
): XmlElement[] {
  const matches = listChildren(parent).filter(
    child => getLocalName(child) === name,
  );
  const [nextName, ...remainingNames] = deeperNames;
  return nextName === undefined
    ? matches
    : matches.flatMap(match => findAll(match, nextName, ...remainingNames));
}

export function findDescendants(
  parent: XmlElement,
  name: string,
): XmlElement[] {
  return listChildren(parent).flatMap(child =>
    getLocalName(child) === name ? [child] : findDescendants(child, name),
  );
}

/** The text of the first element at the path; `null` if it is absent or blank. */
export function getText(
  parent: XmlElement | undefined,
  name: string,
  ...deeperNames: string[]
): string | null {
  return findAll(parent, name, ...deeperNames)[0]?.text.trim() || null;
}
