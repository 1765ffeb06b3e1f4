import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import type { KidFormValues } from '../../domain/circles/kid-form';
import { Avatar, PageHeading } from '../shared';

export function KidPreview({ control }: { control: Control<KidFormValues> }): ReactElement {
  const [name, color] = useWatch({ control, name: ['name', 'color'] });
  const trimmedName = name.trim();
  return (
    <PageHeading
      leading={<Avatar name={trimmedName || '?'} color={color} size="large" />}
      title={trimmedName || 'Who’s riding?'}
      subtitle="This color marks their events and rides."
    />
  );
}
