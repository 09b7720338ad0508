import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, renderAsync, screen } from '@testing-library/react-native';

import { PERSISTED_QUERY_OPTIONS } from '@/api/queryPersistence';
import { useSessionStore } from '@/stores/sessionStore';

import QueryProvider from './QueryProvider';

function CourseNameQuery() {
  useQuery({ queryKey: ['courseName'], queryFn: () => 'Heron Lakes', ...PERSISTED_QUERY_OPTIONS });
  return null;
}

function flushThrottledWrites() {
  return act(() => jest.advanceTimersByTimeAsync(5000));
}

afterEach(() => jest.useRealTimers());

it('keeps the stored queries when it unmounts while the user is signed in', async () => {
  jest.useFakeTimers();
  useSessionStore.setState({ session: { token: 'token', user: { id: 'user-1' } } });
  await renderAsync(
    <QueryProvider userId="user-1">
      <CourseNameQuery />
    </QueryProvider>,
  );
  await flushThrottledWrites();
  await flushThrottledWrites();
  expect(await AsyncStorage.getItem('user:user-1:queries')).toContain('Heron Lakes');

  await screen.unmountAsync();
  await flushThrottledWrites();

  expect(await AsyncStorage.getItem('user:user-1:queries')).toContain('Heron Lakes');
});
