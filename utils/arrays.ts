/** The first element with the lowest score, or undefined for an empty array. */
export function findMinimum<Element>(
  elements: Element[],
  getScore: (element: Element) => number,
): Element | undefined {
  const scores = elements.map(getScore);
  return elements[scores.indexOf(Math.min(...scores))];
}
