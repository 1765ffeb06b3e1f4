import type { ReactElement } from 'react';

import type { Kid } from '../../services/api/types';
import { KidAvatarStack } from './avatar';
import { Column, Row } from './flex';
import { Text } from './text';

interface KidsLineProps {
  kids: readonly Kid[];
  text: string;
  numberOfLines?: number;
}

/** Kids' avatars, followed by `text` that names them. */
export function KidsLine({ kids, text, numberOfLines }: KidsLineProps): ReactElement {
  return (
    <Row gap="sm">
      <KidAvatarStack kids={kids} />
      <Column flex={1}>
        <Text variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}
