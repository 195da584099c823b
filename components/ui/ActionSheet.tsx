import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { sizes } from '@/src/theme';

export interface SheetAction {
  label: string;
  icon: IconName;
  /** A second line, such as the reason why the action is disabled. */
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'isOpen' | 'onClose'> {
  actions: readonly SheetAction[];
}

/** A menu. Choosing an action calls `onClose`, then the action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.actions}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'accent'}
            hasChevron={false}
            isDisabled={action.isDisabled}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -sizes.screenPadding },
});
