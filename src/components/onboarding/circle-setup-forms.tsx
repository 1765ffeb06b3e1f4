import { useState, type ReactElement } from 'react';

import { Column, SegmentedControl, Text } from '../shared';
import { CreateCircleForm } from './create-circle-form';
import { JoinCircleForm } from './join-circle-form';

const MODE_OPTIONS = [
  { value: 'create', label: 'Start a circle' },
  { value: 'join', label: 'I have a code' },
] as const;

export function CircleSetupForms({ linkedInviteCode }: { linkedInviteCode?: string }): ReactElement {
  const [mode, setMode] = useState<'create' | 'join'>(linkedInviteCode ? 'join' : 'create');
  return (
    <Column gap="lg">
      <Text color="textSecondary">A circle is your family and the friends you trust to drive your kids.</Text>
      <SegmentedControl label="Create or join" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      {mode === 'create' ? <CreateCircleForm /> : <JoinCircleForm linkedInviteCode={linkedInviteCode} />}
    </Column>
  );
}
