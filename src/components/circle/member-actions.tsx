import type { ReactElement } from 'react';

import { getFirstName } from '../../domain/names';
import { formatPhone } from '../../domain/phone';
import { useCallPhone } from '../../hooks/device/use-call-phone';
import { useCircleActions } from '../../hooks/circles/use-circle-actions';
import { useComposeText } from '../../hooks/device/use-compose-text';
import { useLocale } from '../../hooks/device/use-locale';
import type { Circle, Member } from '../../services/api/types';
import { Button, ButtonRow, Card, IconTile, ListRow } from '../shared';
import { SharedKidsField } from './shared-kids-field';

function ContactCard({ member: { displayName, phone } }: { member: Member }): ReactElement {
  const { regionCode } = useLocale();
  const callPhone = useCallPhone();
  const composeText = useComposeText();
  const firstName = getFirstName(displayName);
  if (!phone) {
    return (
      <Card>
        <ListRow
          leading={<IconTile icon="call-outline" tone="neutral" />}
          title="No number yet"
          subtitle={`${firstName} can add one in Settings.`}
        />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="phone-portrait-outline" />}
        title={formatPhone(phone, regionCode)}
        subtitle="Mobile"
      />
      <ButtonRow>
        <Button label="Call" icon="call-outline" variant="tonal" onPress={() => callPhone(phone)} />
        <Button
          label="Text"
          icon="chatbubble-outline"
          variant="tonal"
          onPress={() => composeText({ recipients: [phone], body: `Hi ${firstName}, ` })}
        />
      </ButtonRow>
    </Card>
  );
}

interface MemberActionsProps {
  circle: Circle;
  member: Member;
  /** Called when the removal has been confirmed. */
  onRemove: () => void;
}

export function MemberActions({ circle, member, onRemove }: MemberActionsProps): ReactElement {
  const { canManage, confirmRemoval } = useCircleActions(circle);
  return (
    <>
      <ContactCard member={member} />
      <SharedKidsField member={member} />
      {canManage && (
        <Button
          label="Remove from circle"
          icon="person-remove-outline"
          variant="dangerText"
          onPress={() => confirmRemoval(member, onRemove)}
        />
      )}
    </>
  );
}
