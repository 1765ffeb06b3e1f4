import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { Row } from './flex';
import { useStyles } from './scrolling-chip-row.styles';

interface ScrollingChipRowProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** One line of radio chips that scrolls from edge to edge of the screen. */
export function ScrollingChipRow({ label, style, children }: ScrollingChipRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={[styles.scrollView, style]}>
      <Row role="radiogroup" aria-label={label} gap="sm" style={styles.chips}>
        {children}
      </Row>
    </ScrollView>
  );
}
