import type { ReactNode } from 'react';

import styles from './Table.module.css';

export interface Column<Item> {
  key: string;
  header: ReactNode;
  renderCell: (item: Item) => ReactNode;
  /** `fit` shrinks the column to its content. */
  width?: 'fit';
}

interface TableProps<Item> {
  label: string;
  columns: Column<Item>[];
  items: Item[];
  getItemKey: (item: Item) => string | number;
}

export function Table<Item>({ label, columns, items, getItemKey }: TableProps<Item>) {
  return (
    <div className={styles.scrollArea}>
      <table className={styles.table} aria-label={label}>
        <thead>
          <tr>
            {columns.map(column => (
              <th key={column.key} scope="col" data-width={column.width}>
                {column.header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {items.map(item => (
            <tr key={getItemKey(item)}>
              {columns.map(column => (
                <td key={column.key} data-width={column.width}>
                  {column.renderCell(item)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
