import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useOpenTab } from '@/hooks/useOpenTab';
import { GUTTER } from '@/theme/metrics';

import type { TabParamList } from './routes';

const TABS: { name: keyof TabParamList; icon: IconName }[] = [
  { name: 'Chats', icon: 'forum' },
  { name: 'Files', icon: 'folder' },
  { name: 'Models', icon: 'hub' },
  { name: 'Plan', icon: 'data-usage' },
  { name: 'Settings', icon: 'settings' },
];

function TabButtons({
  activeTab,
  className,
}: {
  activeTab?: string;
  className?: string;
}): ReactElement[] {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return TABS.map(({ name, icon }) => {
    const isActive = name === activeTab;
    const tone = isActive ? 'accent' : 'secondary';
    return (
      <Touchable
        key={name}
        role="tab"
        label={t(`tabs.${name}`)}
        aria-selected={isActive}
        onPress={() => openTab(name)}
        className={clsx('items-center gap-0.5 py-1.5', className)}
      >
        <View
          // Android drops the corner radius of a flattened view that later gains a background.
          collapsable={false}
          className={clsx(
            'h-[30px] w-[52px] items-center justify-center rounded-full',
            isActive && 'bg-accent-tint',
          )}
        >
          <Icon name={icon} tone={tone} />
        </View>
        <Text
          variant="label"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={{ fontSize: 11 }}
        >
          {t(`tabs.${name}`)}
        </Text>
      </Touchable>
    );
  });
}

/** The bottom bar on a phone, and the navigation rail on a tablet. */
export function TabBar({ activeTab }: { activeTab?: string }): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  if (useIsTablet()) {
    return (
      <View
        className="items-center gap-3 border-r border-border bg-surface"
        style={{ paddingTop: top + GUTTER, paddingLeft: left }}
      >
        <Logo size={38} />
        {/* A phone in landscape is wide enough for the rail, but can be shorter than its tabs. */}
        <ScrollView
          alwaysBounceVertical={false}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ paddingBottom: bottom }}
          className="w-20"
        >
          <View role="tablist" className="gap-1">
            <TabButtons activeTab={activeTab} />
          </View>
        </ScrollView>
      </View>
    );
  }
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      {/* Tabs are equally wide, unless a translation is wider than its icon. */}
      <TabButtons activeTab={activeTab} className="shrink grow" />
    </View>
  );
}
