import { appendValue } from '../../../catalog/appendValue';

/**
 * Joins paths of node ids at their shared ends. Each result is a closed ring or cannot be extended further.
 */
export function joinPaths(paths: number[][]): number[][] {
  const nonEmptyPaths = paths.filter((path) => path.length > 0);
  if (nonEmptyPaths.length <= 1) return nonEmptyPaths;

  const unusedPaths = new Set(nonEmptyPaths);
  const pathsByEndId = new Map<number, number[][]>();
  for (const path of unusedPaths) {
    if (isClosed(path)) continue;
    appendValue(pathsByEndId, path[0], path);
    appendValue(pathsByEndId, path[path.length - 1], path);
  }

  function extendChain(chain: number[]): void {
    while (!isClosed(chain)) {
      const endId = chain[chain.length - 1];
      const path = pathsByEndId.get(endId)?.pop();
      if (!path) return;
      if (!unusedPaths.delete(path)) continue;
      for (const nodeId of (path[0] === endId ? path : path.toReversed()).slice(1)) chain.push(nodeId);
    }
  }

  const chains: number[][] = [];
  for (const path of unusedPaths) {
    unusedPaths.delete(path);
    const chain = path.toReversed();
    extendChain(chain);
    extendChain(chain.reverse());
    chains.push(chain);
  }
  return chains;
}

export function isClosed(path: number[]): boolean {
  return path[0] === path[path.length - 1];
}
