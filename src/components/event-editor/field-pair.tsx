import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '../shared';
import { useStyles } from './field-pair.styles';

/** Two fields side by side, or stacked on a narrow screen. */
export function FieldPair({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Row canWrap align="flex-start">
      {Children.map(children, (child) => (
        <View style={styles.field}>{child}</View>
      ))}
    </Row>
  );
}
