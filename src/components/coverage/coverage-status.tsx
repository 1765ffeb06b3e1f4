import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatResponsibility } from '../../domain/drives/coverage-text';
import type { Drive } from '../../domain/drives/drives';
import { getMemberName } from '../../domain/circles/people';
import { useDrivePermissions } from '../../hooks/drives/use-drive-permissions';
import { useFastPolling } from '../../hooks/data/use-fast-polling';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { CoverageRequest } from '../../services/api/types';
import { Button, Card, Divider, Field, Note, RejectionList, StackScreen, Text } from '../shared';
import { CoverageAnswerButtons } from './coverage-answer-buttons';
import { CoverageAnswers } from './coverage-answers';
import { CoverageBanner } from './coverage-banner';
import { DriveSummaryRow } from './drive-summary-row';
import { WithdrawRequestButton } from './withdraw-request-button';

export function CoverageStatus({ drive, request }: { drive: Drive; request: CoverageRequest }): ReactElement {
  const navigation = useAppNavigation();
  const { canAnswerCover, canWithdrawCover } = useDrivePermissions(drive);
  const requesterName = getMemberName(useRows(), request.circleId, request.fromUserId);
  const isOpen = request.state === 'pending';
  useFastPolling(useIsFocused() && isOpen);

  const footer =
    isOpen && canAnswerCover ? (
      <CoverageAnswerButtons drive={drive} request={request} size="large" />
    ) : (
      <Button label="Done" size="large" onPress={navigation.goBack} />
    );
  return (
    <StackScreen title="Cover request" footer={footer} isRefreshable>
      <RejectionList itemId={request.id} />
      <CoverageBanner request={request} />
      <Card>
        <DriveSummaryRow drive={drive} />
        {request.note ? (
          <>
            <Divider />
            <Field label={`Note from ${requesterName}`}>
              <Text>{request.note}</Text>
            </Field>
          </>
        ) : null}
        {isOpen && <Note text={`${formatResponsibility(drive)} until someone accepts.`} />}
      </Card>
      <CoverageAnswers request={request} />
      {isOpen && canWithdrawCover && <WithdrawRequestButton drive={drive} request={request} />}
    </StackScreen>
  );
}
