import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from './useColors';

/** Pull to refresh. The indicator shows only for the user's own pull, not for background refetches. */
export function useRefreshControl(
  refetch: () => unknown,
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshData = async (): Promise<void> => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
