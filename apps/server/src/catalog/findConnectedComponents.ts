/** Each component starts with its earliest item in `items`. */
export function findConnectedComponents<Item>(
  items: Item[],
  findNeighbors: (item: Item) => Item[],
): Item[][] {
  const unvisitedItems = new Set(items);
  const components: Item[][] = [];
  for (const start of items) {
    if (!unvisitedItems.delete(start)) continue;
    const component = [start];
    for (const item of component) {
      for (const neighbor of findNeighbors(item)) {
        if (unvisitedItems.delete(neighbor)) component.push(neighbor);
      }
    }
    components.push(component);
  }
  return components;
}
