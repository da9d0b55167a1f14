import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KindTile } from '@/components/artifacts/KindTile';
import { useArtifactActions } from '@/components/artifacts/useArtifactActions';
import { useIsFileMissing } from '@/components/artifacts/useIsFileMissing';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { getAccessibilityActionProps } from '@/components/ui/getAccessibilityActionProps';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFontScale } from '@/hooks/useFontScale';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useServices } from '@/hooks/useServices';
import type { ListedArtifact } from '@/types/artifact';

interface FileRowProps {
  artifact: ListedArtifact;
  /** Offered to screen readers in place of the long press. */
  actions: MenuAction[];
  onOpenMenu: () => void;
}

export function FileRow({ artifact, actions, onOpenMenu }: FileRowProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const { formatByteSize } = useFormatters();
  const hasLargeText = useFontScale() > 1;
  const isNarrow = useIsNarrow();
  const { artifacts } = useServices();
  const { openArtifact, shareArtifact, showArtifactScreen } = useArtifactActions();
  const isMissing = useIsFileMissing(artifact);
  const { fileName, kind, version } = artifact;
  const subtitle = [
    isMissing ? t('missing') : formatByteSize(artifact.bytes),
    ...(version > 1 ? [t('shortVersion', { version })] : []),
    artifact.conversationTitle || t('common:untitledConversation'),
  ].join(' · ');

  return (
    <View testID="file-row" className="flex-row items-center pr-1">
      <Touchable
        label={`${fileName}, ${subtitle}`}
        {...getAccessibilityActionProps(actions)}
        onPress={() => (isMissing ? showArtifactScreen(artifact) : openArtifact(artifact))}
        onLongPress={onOpenMenu}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3.5"
      >
        <View aria-hidden className="overflow-hidden rounded-tile">
          <KindTile kind={kind} />
          {kind === 'image' && !isMissing && (
            <Image
              source={{ uri: artifacts.getFileUri(artifact) }}
              recyclingKey={artifact.id}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <Text
            weight="semibold"
            numberOfLines={hasLargeText ? 2 : 1}
            // Android supports only `tail` for more than one line.
            ellipsizeMode={hasLargeText ? 'tail' : 'middle'}
          >
            {fileName}
          </Text>
          <Text variant="caption" tone={isMissing ? 'warning' : 'secondary'} numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
      </Touchable>
      {!isMissing && !isNarrow && (
        <IconButton
          icon="ios-share"
          tone="secondary"
          iconSize={20}
          label={t('actions.shareFile', { fileName })}
          onPress={() => shareArtifact(artifact)}
        />
      )}
      <IconButton
        icon="more-horiz"
        tone="secondary"
        iconSize={20}
        label={t('actions.moreForFile', { fileName })}
        onPress={onOpenMenu}
      />
    </View>
  );
}
