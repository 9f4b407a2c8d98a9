import { useMemo, useState } from 'react';

import type { ImportedRecord } from './proposals';

export interface Selection {
  /** Never includes an imported proposal. */
  selectedIds: ReadonlySet<string>;
  recordsByOsmId: ReadonlyMap<string, ImportedRecord>;
  setSelected: (osmIds: string[], isSelected: boolean) => void;
}

export function useSelection(records: ImportedRecord[]): Selection {
  const [checkedIds, setCheckedIds] = useState<string[]>([]);

  return useMemo(() => {
    const recordsByOsmId = new Map(records.map(record => [record.osmId, record]));
    return {
      selectedIds: new Set(checkedIds.filter(osmId => !recordsByOsmId.has(osmId))),
      recordsByOsmId,
      setSelected: (osmIds, isSelected) => {
        const changedIds = new Set(osmIds);
        const otherIds = checkedIds.filter(osmId => !changedIds.has(osmId));
        setCheckedIds(isSelected ? [...otherIds, ...osmIds] : otherIds);
      },
    };
  }, [checkedIds, records]);
}
