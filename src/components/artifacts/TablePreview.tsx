import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/hooks/useFontScale';
import { createTextTable, measureColumn } from '@/services/artifacts/content/TableData';
import { GUTTER } from '@/theme/metrics';
import type { ArtifactPreview } from '@/types/artifact';

const FONT_SIZE = 14;
const COLUMN_GAP = 12;
/** In ems. A longer text is truncated, so that the next column stays visible. */
const MAX_COLUMN_WIDTH = 9;
const ROW_PADDING = 14;

/** Returns the widths of the leading columns that fit `availableWidth`; the first always does. */
function fitColumns(rows: string[][], availableWidth: number, fontSize: number): number[] {
  const table = createTextTable(rows);
  const widths: number[] = [];
  let usedWidth = 0;
  for (const columnIndex of table.numericColumns.keys()) {
    const width = Math.min(MAX_COLUMN_WIDTH, measureColumn(table, columnIndex) + 0.5) * fontSize;
    if (widths.length > 0 && usedWidth + width > availableWidth) break;
    widths.push(width);
    usedWidth += width + COLUMN_GAP;
  }
  return widths;
}

interface TablePreviewProps {
  preview: Extract<ArtifactPreview, { type: 'table' }>;
}

export function TablePreview({ preview }: TablePreviewProps): ReactElement {
  const { t } = useTranslation('files');
  const windowWidth = useWindowDimensions().width;
  // The initial value suits a phone. In the split view the card is narrower.
  const [width, setWidth] = useState(windowWidth - 2 * GUTTER);
  const fontScale = useFontScale();
  const { rows, numericColumns, rowCount } = preview;
  const widths = fitColumns(rows, width - 2 * ROW_PADDING, FONT_SIZE * fontScale);

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {rows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          className={clsx(
            'flex-row gap-3 px-3.5 py-2',
            rowIndex === 0 ? 'bg-inset' : 'border-t border-border',
          )}
        >
          {widths.map((columnWidth, columnIndex) => (
            <Text
              key={columnIndex}
              numberOfLines={1}
              variant={rowIndex === 0 ? 'label' : 'row'}
              tone={rowIndex === 0 ? 'secondary' : 'ink'}
              isTabular={numericColumns[columnIndex]}
              className={numericColumns[columnIndex] ? 'text-right' : 'text-left'}
              style={[
                { flexBasis: columnWidth, flexGrow: columnWidth, flexShrink: 1, lineHeight: 20 },
                rowIndex > 0 && { fontSize: FONT_SIZE },
              ]}
            >
              {row[columnIndex]}
            </Text>
          ))}
        </View>
      ))}
      {rowCount > rows.length && (
        <View className="border-t border-border px-3.5 py-1.5">
          <Text variant="caption" tone="secondary">
            {t('preview.moreRows', { count: rowCount - rows.length })}
          </Text>
        </View>
      )}
    </View>
  );
}
