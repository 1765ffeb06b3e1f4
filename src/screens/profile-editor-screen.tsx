import type { ReactElement } from 'react';

import { ProfileFields } from '../components/settings/profile-fields';
import { Button, Note, StackScreen } from '../components/shared';
import { useProfileEditor } from '../hooks/account/use-profile-form';

export function ProfileEditorScreen(): ReactElement {
  const form = useProfileEditor();
  return (
    <StackScreen
      title="Name and phone"
      footer={<Button label="Save" size="large" onPress={form.submitForm} />}
    >
      <ProfileFields {...form} />
      <Note icon="lock-closed-outline" text="Your circles see your name and number, never your email." />
    </StackScreen>
  );
}
