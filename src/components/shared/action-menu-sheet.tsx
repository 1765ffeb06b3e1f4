import type { ReactElement } from 'react';

import { BottomSheet, type BottomSheetProps } from './bottom-sheet';
import { Icon, type IconName } from './icon';
import { ListRow } from './list-row';
import { RowGroup } from './row-group';
import { IconTile } from './tiles';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Marks the current choice in a menu of options. */
  isSelected?: boolean;
  onPress: () => void;
}

/** Closes itself before it runs the chosen action. A `false` in `actions` is skipped. */
export function ActionMenuSheet({
  actions,
  ...sheetProps
}: BottomSheetProps & { actions: readonly (MenuAction | false)[] }): ReactElement {
  const visibleActions = actions.filter((action) => action !== false);
  return (
    <BottomSheet {...sheetProps}>
      <RowGroup>
        {visibleActions.map(({ label, description, icon, isDestructive, isSelected, onPress }) => (
          <ListRow
            key={label}
            aria-label={label}
            title={label}
            subtitle={description}
            titleColor={isDestructive ? 'danger' : 'textPrimary'}
            leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
            trailing={isSelected && <Icon name="checkmark-circle" size={24} />}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
