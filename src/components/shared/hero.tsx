import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme';
import { Column, Row } from './flex';
import { useStyles } from './hero.styles';
import { Text } from './text';

const ARTWORK_WIDTH = 390;
const ARTWORK_HEIGHT = 300;
const MAX_DISPLAY_TITLE_LENGTH = 18;

/** In artwork units: the landscape's height under the content, and how much of its bottom is cropped. */
const LAYOUTS = {
  compact: { landscapeHeight: 66, croppedHeight: 87 },
  tall: { landscapeHeight: 160, croppedHeight: 0 },
};

export type HeroSize = keyof typeof LAYOUTS;

/** The artwork and the top edge of the sheet. The sky grows with `children`, so text stays on it. */
export function Hero({ size, children }: PropsWithChildren<{ size: HeroSize }>): ReactElement {
  const styles = useStyles();
  const { heroImage } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const scale = width / ARTWORK_WIDTH;
  const { landscapeHeight, croppedHeight } = LAYOUTS[size];
  return (
    <View>
      <View
        style={[styles.sky, { paddingTop: insets.top, paddingBottom: Math.round(landscapeHeight * scale) }]}
      >
        <Image
          aria-hidden
          source={heroImage}
          style={[styles.artwork, { width, height: ARTWORK_HEIGHT * scale, bottom: -croppedHeight * scale }]}
        />
        <View style={styles.content}>{children}</View>
      </View>
      <View style={styles.sheetEdge} />
    </View>
  );
}

export interface HeroTitleProps {
  /** The small line above the title. */
  overline: string;
  title: string;
  /** Round icon buttons. */
  actions?: ReactNode;
}

export function HeroTitle({ overline, title, actions }: HeroTitleProps): ReactElement {
  const { width } = useWindowDimensions();
  const isLongTitle = title.length > (MAX_DISPLAY_TITLE_LENGTH * width) / ARTWORK_WIDTH;
  return (
    <Row gap="sm">
      <Column flex={1} gap="none">
        <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {overline}
        </Text>
        <Text
          role="heading"
          variant={isLongTitle ? 'title' : 'display'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
}
