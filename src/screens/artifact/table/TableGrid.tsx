import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { TableData } from '@/services/artifacts/content/TableData';

import { useContentWidth } from '../useContentWidth';
import { TableRow, type CellPosition } from './TableRow';
import { useTableColumns } from './useTableColumns';

const SCROLL_THROTTLE_MS = 32;

interface TableGridProps {
  table: TableData;
  label: string;
  selection: CellPosition | null;
  onSelect: (position: CellPosition) => void;
}

/** A table with a fixed header. It mounts only the rows and the columns near the viewport. */
export function TableGrid({ table, label, selection, onSelect }: TableGridProps): ReactElement {
  const listRef = useRef<FlashListRef<number>>(null);
  const viewportWidth = useContentWidth();
  const { columns, rowNumberWidth, totalWidth } = useTableColumns(table, viewportWidth);
  // The scroll position in viewport widths, so that rows render again once per width scrolled.
  const [pageIndex, setPageIndex] = useState(0);
  const nearbyColumns = useMemo(
    () =>
      columns.filter(
        ({ offset, width }) =>
          offset + width > (pageIndex - 1) * viewportWidth &&
          offset < (pageIndex + 2) * viewportWidth,
      ),
    [columns, pageIndex, viewportWidth],
  );
  const bodyRowIndexes = useMemo(
    () => Array.from({ length: table.rowCount - 1 }, (_, index) => index + 1),
    [table],
  );

  // A selection opens the cell's details, which shorten the list and can cover the selected row.
  function revealSelectedRow(listHeight: number): void {
    const list = listRef.current;
    if (!list || !selection || selection.rowIndex === 0) return;
    const row = list.getLayout(selection.rowIndex - 1);
    const offset = row ? row.y + row.height - listHeight : 0;
    if (offset > list.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset });
  }

  const renderRow = (rowIndex: number) => (
    <TableRow
      table={table}
      rowIndex={rowIndex}
      columns={nearbyColumns}
      rowNumberWidth={rowNumberWidth}
      selectedColumnIndex={selection?.rowIndex === rowIndex ? selection.columnIndex : null}
      onSelect={onSelect}
    />
  );

  return (
    <ScrollView
      horizontal
      testID="table-scroll"
      bounces={false}
      persistentScrollbar
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={(event) =>
        setPageIndex(Math.round(event.nativeEvent.contentOffset.x / viewportWidth))
      }
      className="flex-1"
    >
      <View role="table" aria-label={label} style={{ width: totalWidth }}>
        {renderRow(0)}
        <View
          className="flex-1"
          onLayout={(event) => revealSelectedRow(event.nativeEvent.layout.height)}
        >
          <FlashList
            ref={listRef}
            data={bodyRowIndexes}
            keyExtractor={String}
            maintainVisibleContentPosition={{ disabled: true }}
            nestedScrollEnabled
            renderItem={({ item }) => renderRow(item)}
          />
        </View>
      </View>
    </ScrollView>
  );
}
