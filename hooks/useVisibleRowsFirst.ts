import { useDeferredValue } from 'react';

/**
 * When `rows` changes, returns its first `visibleCount` rows at once and the rest a render later,
 * so that a search or a sort does not wait for rows that are mounted below the fold.
 */
export function useVisibleRowsFirst<Row>(rows: Row[], visibleCount: number): Row[] {
  const deferredRows = useDeferredValue(rows);
  if (deferredRows === rows) return rows;
  return [...rows.slice(0, visibleCount), ...deferredRows.slice(visibleCount, rows.length)];
}
