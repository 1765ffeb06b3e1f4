import { useState, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { formatShortDate, formatTime } from '../../domain/dates';
import { useDevice } from '../../hooks/device/use-device';
import { useLocale } from '../../hooks/device/use-locale';
import type { DateTimePickerProps } from '../../services/device/interaction';
import { useTheme } from '../../theme';
import { useStyles } from './date-time-row.styles';
import { FieldError } from './field';
import { Column, Row } from './flex';
import type { IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { IconTile } from './tiles';

/** On a narrower screen, two pills need the icon's space to stay beside the label. */
const MIN_WIDTH_FOR_ICON = 375;

type PickerMode = DateTimePickerProps['mode'];

interface DateTimeRowProps extends Pick<
  DateTimePickerProps,
  'value' | 'onChange' | 'minimumDate' | 'maximumDate'
> {
  label: string;
  icon?: IconName;
  modes?: readonly PickerMode[];
  error?: string;
}

/** A row for a RowGroup, with one pill per mode. A pill opens the device's picker. */
export function DateTimeRow({
  label,
  icon,
  modes = ['date', 'time'],
  error,
  ...pickerProps
}: DateTimeRowProps): ReactElement {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const { DateTimePicker } = useDevice();
  const locale = useLocale();
  const [openMode, setOpenMode] = useState<PickerMode>();
  const { width } = useWindowDimensions();
  const isIconVisible = modes.length === 1 || width >= MIN_WIDTH_FOR_ICON;
  const valueTexts = {
    date: formatShortDate(pickerProps.value),
    time: formatTime(pickerProps.value, locale),
  };

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setOpenMode(mode === openMode ? undefined : mode);
  }

  return (
    <Column gap="xs">
      <View style={styles.row}>
        <Row>
          {icon && isIconVisible && <IconTile icon={icon} tone={error ? 'danger' : 'primary'} />}
          <Text variant="bodyStrong">{label}</Text>
        </Row>
        <View style={styles.pills}>
          {modes.map((mode) => (
            <Pressable
              key={mode}
              aria-label={`${label} ${mode}, ${valueTexts[mode]}`}
              aria-expanded={mode === openMode}
              onPress={() => togglePicker(mode)}
              style={styles.touchTarget}
            >
              <View style={[styles.pill, mode === openMode && styles.openPill]}>
                <Text variant="captionStrong" color={mode === openMode ? 'onPrimary' : 'onPrimaryContainer'}>
                  {valueTexts[mode]}
                </Text>
              </View>
            </Pressable>
          ))}
        </View>
      </View>
      {openMode && (
        <DateTimePicker
          key={openMode}
          mode={openMode}
          accessibilityLabel={`${label} ${openMode}`}
          accentColor={colors.primary}
          maxWidth={width - 2 * spacing.screenMargin}
          onClose={() => setOpenMode(undefined)}
          {...pickerProps}
        />
      )}
      <FieldError message={error} />
    </Column>
  );
}
