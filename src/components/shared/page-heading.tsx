import type { ReactElement, ReactNode } from 'react';

import { FlexItem, Row } from './flex';
import { Text } from './text';

const MAX_LARGE_TITLE_LENGTH = 32;
const MIN_TITLE_WIDTH = 150;

interface PageHeadingProps {
  title: string;
  subtitle?: string;
  isStruckThrough?: boolean;
  leading?: ReactNode;
  /** A pill. It moves under the title when it would crowd it. */
  trailing?: ReactNode;
  /** A control, which stays beside the title. */
  action?: ReactNode;
}

/** The large title that opens a screen's or a sheet's content. */
export function PageHeading({
  title,
  subtitle,
  isStruckThrough,
  leading,
  trailing,
  action,
}: PageHeadingProps): ReactElement {
  return (
    <Row align={leading ? 'center' : 'flex-start'}>
      {leading}
      <Row flex={1} gap="sm" align="flex-start" canWrap style={{ alignSelf: 'center' }}>
        <FlexItem minWidth={MIN_TITLE_WIDTH}>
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
        </FlexItem>
        {trailing}
      </Row>
      {action}
    </Row>
  );
}
