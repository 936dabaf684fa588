import {createKey} from '@/domain/search/searchKeys';
import type {AipNode} from '@/generated';

export interface AipRow {
  node: AipNode;
  depth: number;
  hasChildren: boolean;
}

/** `nodes` are in document order, so a parent precedes its children. */
export function listVisibleRows(
  nodes: AipNode[],
  expandedIds: ReadonlySet<string>,
): AipRow[] {
  const parentIds = new Set(nodes.map(node => node.parentId));
  const childDepthByOpenId = new Map<string | null, number>([[null, 0]]);
  const rows: AipRow[] = [];
  for (const node of nodes) {
    const depth = childDepthByOpenId.get(node.parentId);
    if (depth !== undefined) {
      rows.push({node, depth, hasChildren: parentIds.has(node.id)});
      if (expandedIds.has(node.id)) {
        childDepthByOpenId.set(node.id, depth + 1);
      }
    }
  }
  return rows;
}

/** The returned function finds the documents whose titles, in either language, hold every word of the text. */
export function createDocumentSearch(
  nodes: AipNode[],
): (text: string) => AipRow[] {
  const entries = nodes
    .filter(node => node.pdfUrl !== null)
    .map(node => ({
      node,
      key: createKey(`${node.title} ${node.titlePl ?? ''}`),
    }));
  return text => {
    const words = text.split(/\s+/).map(createKey);
    return entries
      .filter(({key}) => words.every(word => key.includes(word)))
      .map(({node}) => ({node, depth: 0, hasChildren: false}));
  };
}
