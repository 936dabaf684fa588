import {useMemo, useState} from 'react';

import {
  createDocumentSearch,
  listVisibleRows,
  type AipRow,
} from '@/domain/aip/aipTree';
import type {AipVolume} from '@/generated';

interface VolumeRows {
  /** The tree, or the matching documents while there is search text. */
  rows: AipRow[];
  expandedIds: ReadonlySet<string>;
  toggleNode(nodeId: string): void;
}

export function useVolumeRows(
  {nodes}: AipVolume,
  searchText: string,
): VolumeRows {
  const [expandedIds, setExpandedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const isSearching = searchText.trim() !== '';
  const searchDocuments = useMemo(
    () => (isSearching ? createDocumentSearch(nodes) : null),
    [isSearching, nodes],
  );
  const rows = useMemo(
    () => searchDocuments?.(searchText) ?? listVisibleRows(nodes, expandedIds),
    [searchDocuments, searchText, nodes, expandedIds],
  );

  function toggleNode(nodeId: string): void {
    const nextIds = new Set(expandedIds);
    if (!nextIds.delete(nodeId)) {
      nextIds.add(nodeId);
    }
    setExpandedIds(nextIds);
  }

  return {rows, expandedIds, toggleNode};
}
