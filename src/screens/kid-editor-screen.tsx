import type { ReactElement } from 'react';

import { KidFields } from '../components/kid-editor/kid-fields';
import { KidPreview } from '../components/kid-editor/kid-preview';
import { Button, IconButton, MissingItemScreen, RejectionReason, StackScreen } from '../components/shared';
import { useKidForm } from '../hooks/circles/use-kid-form';
import type { ScreenProps } from '../navigation/routes';

export function KidEditorScreen({ route }: ScreenProps<'KidEditor'>): ReactElement {
  const { kid, control, submitForm, removeKid } = useKidForm(route.params);
  if (route.params.kidId && !kid) return <MissingItemScreen itemId={route.params.kidId} itemName="profile" />;
  return (
    <StackScreen
      title={kid ? 'Edit kid' : 'New kid'}
      action={
        kid && <IconButton icon="trash-outline" label={`Remove ${kid.name}`} onPress={() => removeKid(kid)} />
      }
      footer={<Button label="Save kid" size="large" onPress={submitForm} />}
    >
      <RejectionReason rejectionId={route.params.rejectionId} />
      <KidPreview control={control} />
      <KidFields control={control} kid={kid} />
    </StackScreen>
  );
}
