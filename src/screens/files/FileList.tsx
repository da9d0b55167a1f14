import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArtifactMenu } from '@/components/artifacts/useArtifactMenu';
import { groupIntoSections } from '@/components/groupIntoSections';
import { CardSlice } from '@/components/ui/Card';
import { ContentColumn } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useTabBottomInset } from '@/hooks/useTabBottomInset';
import { getDateSection } from '@/i18n/format';
import { GUTTER } from '@/theme/metrics';
import type { ListedArtifact } from '@/types/artifact';

import { FileRow } from './FileRow';

interface FileListProps {
  artifacts: ListedArtifact[];
  menu: ArtifactMenu;
  onEndReached: () => void;
}

export function FileList({ artifacts, menu, onEndReached }: FileListProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useTabBottomInset();
  return (
    <FlashList
      data={groupIntoSections(artifacts, (artifact) => getDateSection(artifact.createdAt))}
      keyExtractor={(row) => (row.type === 'section' ? row.section : row.item.id)}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomInset + GUTTER }}
      onEndReached={onEndReached}
      renderItem={({ item: row }) => (
        <ContentColumn>
          {row.type === 'section' ? (
            <SectionLabel>{t(`dateSections.${row.section}`)}</SectionLabel>
          ) : (
            <CardSlice isFirst={row.isFirst} isLast={row.isLast}>
              <FileRow
                artifact={row.item}
                actions={menu.getActions(row.item)}
                onOpenMenu={() => menu.openMenu(row.item)}
              />
            </CardSlice>
          )}
        </ContentColumn>
      )}
    />
  );
}
