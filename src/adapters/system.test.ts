import { waitFor } from '@testing-library/react-native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { systemAdapters } from '@/adapters/system';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(undefined),
  deactivateKeepAwake: jest.fn().mockResolvedValue(undefined),
}));

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('maps the app state %s to isForeground %s', (state, isForeground) => {
  const listener = jest.fn();
  systemAdapters.watchForeground(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];

  emitState?.(state);

  expect(listener).toHaveBeenNthCalledWith(2, isForeground);
});

it('lets the screen sleep again when a tag is released', async () => {
  const release = systemAdapters.keepScreenAwake('navigate');

  release();

  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith('navigate'));
});

it.each([
  ['success', NotificationFeedbackType.Success],
  ['warning', NotificationFeedbackType.Warning],
] as const)('plays the %s haptic', (kind, feedbackType) => {
  jest.mocked(notificationAsync).mockResolvedValue();

  systemAdapters.playHaptic(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedbackType);
});
