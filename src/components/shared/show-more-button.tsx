import type { ReactElement } from 'react';

import type { PagedItems } from '../../hooks/use-paged-items';
import { Button } from './button';

interface ShowMoreButtonProps {
  items: PagedItems<unknown>;
  pluralNoun: string;
}

export function ShowMoreButton({ items, pluralNoun }: ShowMoreButtonProps): ReactElement | null {
  if (items.hiddenCount === 0) return null;
  return (
    <Button
      variant="text"
      icon="chevron-down"
      label={`${items.hiddenCount} more ${pluralNoun}`}
      onPress={items.showMore}
    />
  );
}
