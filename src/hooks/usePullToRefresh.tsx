import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useColors} from '../theme';

/** Returns a `refreshControl` element whose spinner shows for a pull, not for a background refetch. */
export function usePullToRefresh(refresh: () => PromiseLike<unknown>) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh() {
    setIsRefreshing(true);
    try {
      await refresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={runRefresh}
      colors={[colors.accent]}
      tintColor={colors.accent}
      progressBackgroundColor={colors.card}
    />
  );
}
