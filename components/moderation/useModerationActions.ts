import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui/ActionSheet';
import { useIsOnline } from '@/src/hooks/useIsOnline';

const ACTION_ICONS = {
  reportClip: 'flag',
  reportUser: 'flag',
  remove: 'person-remove',
  block: 'ban',
} as const;

type CreateAction = (kind: keyof typeof ACTION_ICONS, onPress: () => void) => SheetAction;

/** Returns a factory of menu actions against the user `name`. They are disabled offline. */
export function useModerationActions(name: string): CreateAction {
  const { t } = useTranslation('feed');
  const isOnline = useIsOnline();

  return (kind, onPress) => ({
    label: t(`menu.${kind}`, { name }),
    icon: ACTION_ICONS[kind],
    description: isOnline ? undefined : t('menu.offline'),
    isDestructive: kind === 'remove' || kind === 'block',
    isDisabled: !isOnline,
    onPress,
  });
}
