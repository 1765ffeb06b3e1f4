import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './button.styles';

/** Buttons share the width, and wrap when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.rowItem}>{child}</View>)}
    </View>
  );
}
