import type { ReactElement } from 'react';

import type { Kid } from '../../services/api/types';
import { Chip, ScrollingChipRow } from '../shared';
import { useStyles } from './kid-filter.styles';

interface KidFilterProps {
  kids: Kid[];
  profileId: string | undefined;
  onChange: (profileId: string | undefined) => void;
}

export function KidFilter({ kids, profileId, onChange }: KidFilterProps): ReactElement | null {
  const styles = useStyles();
  if (kids.length === 0) return null;
  return (
    <ScrollingChipRow label="Filter by kid" style={styles.row}>
      <Chip role="radio" label="Everyone" isSelected={!profileId} onPress={() => onChange(undefined)} />
      {kids.map((kid) => (
        <Chip
          key={kid.profileId}
          role="radio"
          label={kid.name}
          dotColor={kid.color}
          isSelected={kid.profileId === profileId}
          onPress={() => onChange(kid.profileId)}
        />
      ))}
    </ScrollingChipRow>
  );
}
