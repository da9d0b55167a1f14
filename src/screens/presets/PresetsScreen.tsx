import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CardGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScroll, StackHeader } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';

import { PresetEditor, type EditedPreset } from './PresetEditor';

const MAX_EXCERPT_LENGTH = 64;
const NEW_PRESET: EditedPreset = { id: null, name: '', systemPrompt: '' };

function getExcerpt(systemPrompt: string): string {
  const characters = [...systemPrompt.replace(/\s+/g, ' ')];
  if (characters.length <= MAX_EXCERPT_LENGTH) return characters.join('');
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return `${excerpt.replace(/[,.]? \S*$/, '')}…`;
}

export function PresetsScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const { userPresets, builtInPresets } = useStore(useServices().presets.store);
  const [editedPreset, setEditedPreset] = useState<EditedPreset | null>(null);

  return (
    <Screen>
      <StackHeader title={t('presets.title')} />
      <ScreenScroll className="pt-4">
        <Text tone="secondary" className="px-1">
          {t('presets.intro')}
        </Text>
        <SectionLabel>{t('presets.own')}</SectionLabel>
        <CardGroup>
          {userPresets.map((preset) => (
            <ListRow
              key={preset.id}
              title={preset.name}
              subtitle={getExcerpt(preset.systemPrompt)}
              leading={<IconTile icon="tune" tone="violet" size="small" />}
              onPress={() => setEditedPreset(preset)}
            />
          ))}
          <ListRow
            title={t('presets.new')}
            subtitle={userPresets.length === 0 ? t('presets.emptyBody') : undefined}
            titleTone="accent"
            leading={<IconTile icon="add" size="small" />}
            trailing={null}
            onPress={() => setEditedPreset(NEW_PRESET)}
          />
        </CardGroup>
        <SectionLabel>{t('presets.builtIn')}</SectionLabel>
        <CardGroup>
          {builtInPresets.map((preset) => (
            <ListRow
              key={preset.id}
              title={preset.name}
              subtitle={getExcerpt(preset.systemPrompt)}
              leading={<IconTile icon="auto-awesome" tone="neutral" size="small" />}
              trailing={<Icon name="content-copy" size={18} />}
              onPress={() =>
                setEditedPreset({
                  ...preset,
                  id: null,
                  name: t('presets.copyName', { name: preset.name }),
                })
              }
            />
          ))}
        </CardGroup>
      </ScreenScroll>
      <PresetEditor preset={editedPreset} onClose={() => setEditedPreset(null)} />
    </Screen>
  );
}
