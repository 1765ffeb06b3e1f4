import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { useStyles } from './empty-state.styles';
import { Icon, type IconName } from './icon';

/** A corner of the hero's neighborhood, with `icon` on a road sign. */
export function EmptyStateArtwork({
  icon,
  color,
}: {
  icon: IconName;
  color: 'primary' | 'warning' | 'danger';
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width={220} height={104}>
        <Circle cx={160} cy={62} r={24} fill={colors.sun} />
        <Path d="M26 38a7 7 0 0 1 2-14 11 11 0 0 1 21-2 8 8 0 0 1 3 16z" fill={colors.primaryContainer} />
        <Path d="M178 24a5 5 0 0 1 1-10 8 8 0 0 1 15-2 6 6 0 0 1 2 12z" fill={colors.primaryContainer} />
        <Path d="M84 102c30-20 52-32 76-32s40 16 56 32z" fill={colors.primaryContainer} />
        <Path d="M4 102c20-16 38-26 62-26s52 14 84 26z" fill={colors.hill} />
        <Path
          d="M44 76v26M186 88v14M110 68v34M2 102h216"
          stroke={colors.inputBorder}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Rect x={31} y={52} width={26} height={36} rx={13} fill={colors.tree} />
        <Circle cx={186} cy={83} r={10} fill={colors.tree} />
        <Circle cx={110} cy={36} r={33} fill={colors.surface} stroke={colors[color]} strokeWidth={3} />
      </Svg>
      <View style={styles.signIcon}>
        <Icon name={icon} size={32} color={color} />
      </View>
    </View>
  );
}
