import type { ReactElement } from 'react';

import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';

/** Opens the menu of the row or screen whose trailing edge it is on. */
export function MoreButton(props: Pick<IconButtonProps, 'label' | 'onPress'>): ReactElement {
  return <IconButton {...props} icon="ellipsis-horizontal" color="textMuted" edge="trailing" />;
}
