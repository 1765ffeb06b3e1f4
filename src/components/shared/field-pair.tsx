import { Children, type PropsWithChildren, type ReactElement } from 'react';

import { FlexItem, Row } from './flex';

/** Two fields side by side, or stacked on a narrow screen or with large text. */
export function FieldPair({ children }: PropsWithChildren): ReactElement {
  return (
    <Row canWrap align="flex-start">
      {Children.map(children, (child) => (
        <FlexItem minWidth={150}>{child}</FlexItem>
      ))}
    </Row>
  );
}
