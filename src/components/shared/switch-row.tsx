import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../../theme';
import type { IconName } from './icon';
import { ListRow } from './list-row';
import { IconTile } from './tiles';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon with a clock. A pill would change the row's height between two taps. */
  isPending?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  isPending,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={isPending ? <IconTile icon="time-outline" tone="warning" /> : icon && <IconTile icon={icon} />}
      action={
        <Switch
          // Switch ignores aria-label on a phone.
          accessibilityLabel={title}
          accessibilityHint={isPending ? 'Pending' : undefined}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          thumbColor={colors.onAccent}
          ios_backgroundColor={colors.inputBorder}
        />
      }
    />
  );
}
