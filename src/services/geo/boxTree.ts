/** A bounding-box hierarchy over items that are already in spatial order, such as a ring's edges. */

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

interface BoxTree<Item extends Box> {
  bounds: Box;
  /** Set only on a leaf. */
  item: Item | undefined;
  children: BoxTree<Item>[];
}

export function buildBoxTree<Item extends Box>(items: readonly Item[]): BoxTree<Item> {
  if (items.length <= 1) return { bounds: mergeBoxes(items), item: items[0], children: [] };

  const middleIndex = Math.floor(items.length / 2);
  const children = [items.slice(0, middleIndex), items.slice(middleIndex)].map(buildBoxTree);
  return { bounds: mergeBoxes(children.map(({ bounds }) => bounds)), item: undefined, children };
}

/** Returns the items whose box overlaps or touches `box`. */
export function searchBoxTree<Item extends Box>(tree: BoxTree<Item>, box: Box): Item[] {
  const matches: Item[] = [];
  collectMatches(tree, box, matches);
  return matches;
}

function collectMatches<Item extends Box>(node: BoxTree<Item>, box: Box, matches: Item[]): void {
  const { minX, minY, maxX, maxY } = node.bounds;
  if (minX > box.maxX || maxX < box.minX || minY > box.maxY || maxY < box.minY) return;

  if (node.item) matches.push(node.item);
  for (const child of node.children) collectMatches(child, box, matches);
}

function mergeBoxes(boxes: readonly Box[]): Box {
  const merged = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const box of boxes) {
    merged.minX = Math.min(merged.minX, box.minX);
    merged.minY = Math.min(merged.minY, box.minY);
    merged.maxX = Math.max(merged.maxX, box.maxX);
    merged.maxY = Math.max(merged.maxY, box.maxY);
  }
  return merged;
}
