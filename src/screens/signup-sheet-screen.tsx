import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MissingItemScreen } from '../components/shared';
import { SheetDetail } from '../components/signups/sheet-detail';
import { useFastPolling } from '../hooks/data/use-fast-polling';
import { useRows } from '../hooks/data/use-rows';
import type { ScreenProps } from '../navigation/routes';

export function SignupSheetScreen({ route }: ScreenProps<'SignupSheet'>): ReactElement {
  const { sheetId } = route.params;
  const sheet = useRows().getRow('signupSheets', sheetId);
  useFastPolling(useIsFocused());
  return sheet ? <SheetDetail sheet={sheet} /> : <MissingItemScreen itemId={sheetId} itemName="sheet" />;
}
