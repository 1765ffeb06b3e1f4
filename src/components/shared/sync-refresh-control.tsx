import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useSyncStatus } from '../../hooks/data/use-sync-status';
import { useTheme } from '../../theme';

/** Polls on a pull. It forwards its props because Android's ScrollView passes itself as the children. */
export function SyncRefreshControl(controlProps: Partial<RefreshControlProps>): ReactElement {
  const { colors } = useTheme();
  const { refresh } = useSyncStatus();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
