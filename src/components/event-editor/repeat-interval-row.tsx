import type { ReactElement } from 'react';

import { useDisclosure } from '../../hooks/use-disclosure';
import { ActionMenuSheet, IconTile, ListRow, type IconName } from '../shared';

interface RepeatIntervalRowProps {
  /** Null when the event does not repeat. */
  intervalWeeks: number | null;
  isInSeries: boolean;
  summary: string | undefined;
  onChange: (intervalWeeks: number | null) => void;
}

export function RepeatIntervalRow({
  intervalWeeks,
  isInSeries,
  summary,
  onChange,
}: RepeatIntervalRowProps): ReactElement {
  const menu = useDisclosure();
  const options: { value: number | null; label: string; icon: IconName }[] = [
    { value: null, label: isInSeries ? 'Ends with this event' : 'Doesn’t repeat', icon: 'today-outline' },
    { value: 1, label: 'Every week', icon: 'repeat-outline' },
    { value: 2, label: 'Every second week', icon: 'play-skip-forward-outline' },
  ];
  const selectedLabel = options.find(({ value }) => value === intervalWeeks)?.label ?? '';

  return (
    <>
      <ListRow
        aria-label={`Repeat: ${[selectedLabel, summary].filter(Boolean).join(', ')}`}
        leading={<IconTile icon="repeat-outline" />}
        title={selectedLabel}
        subtitle={summary}
        onPress={menu.open}
      />
      <ActionMenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title="Repeat"
        actions={options.map(({ value, label, icon }) => ({
          label,
          icon,
          isSelected: value === intervalWeeks,
          onPress: () => onChange(value),
        }))}
      />
    </>
  );
}
