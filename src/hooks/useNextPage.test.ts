import {act, renderHook} from '@testing-library/react-native';
import {useNextPage} from './useNextPage';

function reachEndDuring(activity) {
  const query = {
    hasNextPage: true,
    isError: false,
    isFetching: false,
    isFetchingNextPage: false,
    fetchNextPage: jest.fn(),
  };
  const {result, rerender} = renderHook(useNextPage, {initialProps: {...query, ...activity}});
  act(() => result.current());
  return {fetchNextPage: query.fetchNextPage, settle: () => rerender(query)};
}

test('an end reached during a refetch loads the next page after it', () => {
  const {fetchNextPage, settle} = reachEndDuring({isFetching: true});
  expect(fetchNextPage).toHaveBeenCalledTimes(0);

  settle();

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('an end reached while the next page loads requests no further page', () => {
  const {fetchNextPage, settle} = reachEndDuring({isFetching: true, isFetchingNextPage: true});

  settle();

  expect(fetchNextPage).toHaveBeenCalledTimes(0);
});

test('an end reached after a failure does not retry', () => {
  const {fetchNextPage} = reachEndDuring({isError: true});

  expect(fetchNextPage).toHaveBeenCalledTimes(0);
});
