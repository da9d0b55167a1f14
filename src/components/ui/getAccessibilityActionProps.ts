import type { AccessibilityProps } from 'react-native';

import type { MenuAction } from './ActionMenu';

/** Returns the props that offer a row's menu actions to screen readers. */
export function getAccessibilityActionProps(
  actions: MenuAction[],
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
