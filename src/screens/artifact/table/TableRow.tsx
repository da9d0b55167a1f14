import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getRowRole, type TableData } from '@/services/artifacts/content/TableData';

import { CELL_FONT_SIZE, CELL_PADDING, type TableColumn } from './useTableColumns';

const ROW_CLASS_NAMES = { header: 'bg-inset', body: 'bg-surface', total: 'bg-accent-tint' };
/** More than a column can show. Laying out the rest of a long text would slow scrolling. */
const MAX_VISIBLE_LENGTH = 120;

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

interface TableRowProps {
  table: TableData;
  rowIndex: number;
  /** Consecutive columns, near the viewport. */
  columns: TableColumn[];
  rowNumberWidth: number;
  selectedColumnIndex: number | null;
  onSelect: (position: CellPosition) => void;
}

export const TableRow = memo(function TableRow({
  table,
  rowIndex,
  columns,
  rowNumberWidth,
  selectedColumnIndex,
  onSelect,
}: TableRowProps): ReactElement {
  const { t } = useTranslation('files');
  const role = getRowRole(table, rowIndex);
  return (
    <View
      role="row"
      testID="table-row"
      className={clsx('flex-row border-b border-border', ROW_CLASS_NAMES[role])}
    >
      <View
        role="rowheader"
        className="items-center justify-center border-r border-border bg-inset"
        style={{ width: rowNumberWidth, marginRight: columns[0]?.offset }}
      >
        <Text variant="label" weight="medium" tone="secondary" isTabular>
          {rowIndex + 1}
        </Text>
      </View>
      {columns.map(({ index: columnIndex, width }) => {
        const text = table.getText(rowIndex, columnIndex).slice(0, MAX_VISIBLE_LENGTH);
        const isNumeric = table.numericColumns[columnIndex];
        // Scrolling mounts cells by the hundred, so they dim without Touchable's animated wrapper.
        return (
          <Pressable
            key={columnIndex}
            role={role === 'header' ? 'columnheader' : 'cell'}
            aria-label={text || t('table.emptyCell')}
            onPress={() => onSelect({ rowIndex, columnIndex })}
            className={clsx(
              'min-h-11 justify-center border-2 py-1 active:opacity-60',
              columnIndex === selectedColumnIndex ? 'border-primary' : 'border-transparent',
            )}
            style={{ width, paddingHorizontal: CELL_PADDING - 2 }}
          >
            <Text
              numberOfLines={1}
              weight={role === 'body' ? 'regular' : 'semibold'}
              isTabular={isNumeric}
              style={{ fontSize: CELL_FONT_SIZE, textAlign: isNumeric ? 'right' : 'left' }}
            >
              {text}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
});
