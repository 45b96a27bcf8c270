import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useHardwareBack } from '@/hooks/useHardwareBack';

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener');
});

afterEach(() => jest.restoreAllMocks());

/** Android calls the newest listener first. */
function pressBack(): void {
  const [, listener] = jest.mocked(BackHandler.addEventListener).mock.lastCall;
  listener();
}

it('calls the top layer after a layer below it renders again', () => {
  const dismissDialog = jest.fn();
  const sheet = renderHook(useHardwareBack, { initialProps: jest.fn() });
  renderHook(useHardwareBack, { initialProps: dismissDialog });
  sheet.rerender(jest.fn());

  pressBack();

  expect(dismissDialog).toHaveBeenCalledTimes(1);
});

it('calls the handler of the latest render', () => {
  const latestHandler = jest.fn();
  renderHook(useHardwareBack, { initialProps: jest.fn() }).rerender(latestHandler);

  pressBack();

  expect(latestHandler).toHaveBeenCalledTimes(1);
});
