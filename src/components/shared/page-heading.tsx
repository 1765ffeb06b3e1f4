import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from './flex';
import { Text } from './text';

const MAX_LARGE_TITLE_LENGTH = 32;

interface PageHeadingProps {
  title: string;
  subtitle?: string;
  isStruckThrough?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The large title that opens a screen's or a sheet's content. */
export function PageHeading({
  title,
  subtitle,
  isStruckThrough,
  leading,
  trailing,
}: PageHeadingProps): ReactElement {
  return (
    <Row align={leading ? 'center' : 'flex-start'}>
      {leading}
      <Column flex={1} gap="none" style={{ alignSelf: 'center' }}>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          isStruckThrough={isStruckThrough}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}
