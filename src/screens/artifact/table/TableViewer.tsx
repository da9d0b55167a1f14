import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { TableData } from '@/services/artifacts/content/TableData';

import { BottomBar } from '../BottomBar';
import { CellDetail } from './CellDetail';
import { TableGrid } from './TableGrid';
import type { CellPosition } from './TableRow';

interface TableViewerProps {
  fileName: string;
  tables: TableData[];
}

export function TableViewer({ fileName, tables }: TableViewerProps): ReactElement {
  const { t } = useTranslation('files');
  const [sheetName, setSheetName] = useState(tables[0]?.name ?? '');
  const [selection, setSelection] = useState<CellPosition | null>(null);
  const table = tables.find(({ name }) => name === sheetName);
  const columnCount = table?.numericColumns.length ?? 0;

  function selectSheet(name: string): void {
    setSelection(null);
    setSheetName(name);
  }

  return (
    <>
      {table && columnCount > 0 ? (
        <TableGrid
          key={sheetName}
          table={table}
          label={sheetName || fileName}
          selection={selection}
          onSelect={setSelection}
        />
      ) : (
        <EmptyState
          icon="grid-off"
          tone="neutral"
          title={t('table.emptySheet')}
          description={tables.length > 1 ? t('table.emptySheetDescription') : undefined}
        />
      )}
      <BottomBar>
        {table && selection ? (
          <CellDetail table={table} position={selection} onClose={() => setSelection(null)} />
        ) : (
          <Text variant="caption" tone="secondary" className="text-center">
            {t('table.rowCount', { count: table?.rowCount ?? 0 })} ·{' '}
            {t('table.columnCount', { count: columnCount })}
          </Text>
        )}
        {tables.length > 1 && (
          <SegmentedControl
            label={t('table.sheets')}
            options={tables.map(({ name }) => ({ value: name, label: name }))}
            value={sheetName}
            onChange={selectSheet}
          />
        )}
      </BottomBar>
    </>
  );
}
