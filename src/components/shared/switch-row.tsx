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
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, icon, value, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={icon && <IconTile icon={icon} />}
      action={
        <Switch
          // Switch ignores aria-label on a phone.
          accessibilityLabel={title}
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
