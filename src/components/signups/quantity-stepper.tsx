import type { ReactElement } from 'react';

import { LIMITS } from '../../services/api/limits';
import { IconButton, ListRow, Row, Text } from '../shared';
import { useStyles } from './quantity-stepper.styles';

interface QuantityStepperProps {
  value: number;
  onChange: (value: number) => void;
  /** The value cannot drop below it. */
  claimCount?: number;
}

export function QuantityStepper({ value, onChange, claimCount = 0 }: QuantityStepperProps): ReactElement {
  const styles = useStyles();
  const { minimum, maximum } = LIMITS.Quantity;
  return (
    <ListRow
      title="People needed"
      subtitle={claimCount > 0 ? `${claimCount} already signed up` : undefined}
      action={
        <Row gap="none">
          <IconButton
            icon="remove"
            label="Fewer people"
            isDisabled={value <= Math.max(minimum, claimCount)}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
            {value}
          </Text>
          <IconButton
            icon="add"
            label="More people"
            isDisabled={value >= maximum}
            onPress={() => onChange(value + 1)}
          />
        </Row>
      }
    />
  );
}
