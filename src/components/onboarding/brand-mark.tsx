import type { ReactElement } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';

import { Text } from '../shared';
import { useStyles } from './brand-mark.styles';

const WINDOW_HEIGHT_RATIO = 0.32;

export function BrandMark(): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.container, { minHeight: Math.round(height * WINDOW_HEIGHT_RATIO) }]}>
      <Image aria-hidden source={require('../../../assets/artwork/logo.png')} style={styles.logo} />
      <Text role="heading" variant="display">
        Thirdrow
      </Text>
      <Text variant="bodyStrong" align="center">
        Every kid has a ride.
      </Text>
    </View>
  );
}
