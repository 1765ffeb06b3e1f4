import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { Kid } from '../../services/api/types';
import { Chip, Row } from '../shared';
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
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <Row role="radiogroup" aria-label="Filter by kid" gap="sm" style={styles.chips}>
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
      </Row>
    </ScrollView>
  );
}
