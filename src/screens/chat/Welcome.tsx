import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Card, CardGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile, type IconTileProps } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { ContentColumn } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOpenOllamaSetup } from '@/hooks/useOpenOllamaSetup';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useServices } from '@/hooks/useServices';
import { getPromptedMediaKind } from '@/services/models/getPromptedMediaKind';
import type { Model } from '@/types/model';

import { getStarterPrompts, STARTER_TILES } from './getStarterPrompts';

interface WelcomeLayoutProps {
  title: string;
  body: string;
  children: ReactNode;
}

function WelcomeLayout({ title, body, children }: WelcomeLayoutProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      <ContentColumn className="grow gap-2 pb-1">
        <View className="grow items-center justify-center gap-1 py-6">
          <Logo size={56} />
          <Text role="heading" variant="sheetTitle" className="mt-3 text-center">
            {title}
          </Text>
          <Text tone="secondary" className="text-center">
            {body}
          </Text>
        </View>
        {children}
      </ContentColumn>
    </ScrollView>
  );
}

interface StarterPromptsProps {
  model: Model | undefined;
  /** The prompts would replace a draft, so they show only without one. */
  isDraftEmpty: boolean;
  onSelect: (text: string) => void;
}

/** An empty conversation that has a model. */
export function StarterPrompts({
  model,
  isDraftEmpty,
  onSelect,
}: StarterPromptsProps): ReactElement {
  const { t } = useTranslation('chat');
  const body = t(getPromptedMediaKind(model) ? 'welcome.mediaBody' : 'welcome.body');
  return (
    <WelcomeLayout title={t('welcome.title')} body={body}>
      {isDraftEmpty &&
        getStarterPrompts(model).map((name) => (
          <Card key={name}>
            <ListRow
              title={t(`starters.${name}`)}
              leading={<IconTile {...STARTER_TILES[name]} size="small" />}
              trailing={<Icon name="north-west" size={18} />}
              onPress={() => onSelect(t(`starters.${name}`))}
            />
          </Card>
        ))}
    </WelcomeLayout>
  );
}

/** An empty conversation on a device that has no usable model. */
export function ModelSetup(): ReactElement {
  const { t } = useTranslation('chat');
  const { account, adapters } = useServices();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const openOllamaSetup = useOpenOllamaSetup();
  const isSignedIn = useStore(account.store, (state) => state.status === 'signedIn');

  function renderSetupOption(
    name: 'local' | 'ollama' | 'signIn' | 'key',
    tile: IconTileProps,
    onPress: () => void,
  ): ReactElement {
    return (
      <ListRow
        title={t(`setup.${name}Title`)}
        subtitle={t(`setup.${name}Body`)}
        leading={<IconTile {...tile} />}
        onPress={onPress}
      />
    );
  }

  return (
    <WelcomeLayout title={t('setup.title')} body={t('setup.body')}>
      <CardGroup>
        {renderSetupOption('local', { icon: 'memory', tone: 'success' }, () => openTab('Models'))}
        {!isSignedIn &&
          adapters.serverUrl !== null &&
          renderSetupOption('signIn', { icon: 'person' }, () => navigation.navigate('SignIn'))}
        {renderSetupOption('ollama', { icon: 'lan', tone: 'violet' }, openOllamaSetup)}
        {renderSetupOption('key', { icon: 'key', tone: 'warning' }, () =>
          navigation.navigate('OpenRouterKey'),
        )}
      </CardGroup>
    </WelcomeLayout>
  );
}
