import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useToast} from '../context/ToastProvider';
import {useDescribeError} from '../services/apiErrors';
import {useColors} from '../theme';

type RefetchResult = {error?: unknown};

/** The `refetch` of one query, or a function that awaits several. */
export type Refresh = () => PromiseLike<RefetchResult | RefetchResult[]>;

/**
 * Returns a `refreshControl` element. Its spinner and its error toast show for a pull, and not for
 * a background refetch.
 */
export function usePullToRefresh(refresh: Refresh) {
  const colors = useColors();
  const {showToast} = useToast();
  const describeError = useDescribeError();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh() {
    setIsRefreshing(true);
    try {
      const error = [await refresh()].flat().find(result => result.error)?.error;
      if (error) showToast({tone: 'danger', message: describeError(error).message});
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
