import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useCopyText } from '@/hooks/useCopyText';
import type { TableData } from '@/services/artifacts/content/TableData';

import type { CellPosition } from './TableRow';

interface CellDetailProps {
  table: TableData;
  position: CellPosition;
  onClose: () => void;
}

/** The whole text and the formula of the selected cell. */
export function CellDetail({ table, position, onClose }: CellDetailProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const { isCopied, copyText } = useCopyText();
  const { rowIndex, columnIndex } = position;
  const text = table.getText(rowIndex, columnIndex);
  const formula = table.getFormula(rowIndex, columnIndex);
  return (
    <Card aria-live="polite" className="flex-row items-start py-1 pl-3.5 pr-1">
      <ScrollView tabIndex={0} className="max-h-40 flex-1">
        <View className="gap-0.5 py-1.5">
          <Text variant="label" tone="secondary" numberOfLines={1}>
            {t('table.cellPosition', { row: rowIndex + 1, column: table.getText(0, columnIndex) })}
          </Text>
          <Text selectable tone={text ? 'ink' : 'secondary'}>
            {text || t('table.emptyCell')}
          </Text>
          {formula && (
            <Text selectable variant="code" tone="accent">
              {formula}
            </Text>
          )}
        </View>
      </ScrollView>
      <IconButton
        icon={isCopied ? 'check' : 'content-copy'}
        iconSize={18}
        tone="secondary"
        label={isCopied ? t('common:copied') : t('table.copyCell')}
        isDisabled={text === ''}
        onPress={() => copyText(text)}
      />
      <IconButton
        icon="close"
        iconSize={20}
        tone="secondary"
        label={t('common:close')}
        onPress={onClose}
      />
    </Card>
  );
}
