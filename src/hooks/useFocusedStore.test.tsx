import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { createStore } from 'zustand/vanilla';

import { useFocusedStore } from '@/hooks/useFocusedStore';
import { Stack } from '@/navigation/stack';

/** Renders a subscriber and covers it. `onRender` receives the snapshot of each later render. */
function renderCoveredSubscriber() {
  const store = createStore(() => 'initial');
  const navigation = createNavigationContainerRef();
  const onRender = jest.fn(() => null);
  const Subscriber = () => onRender(useFocusedStore(store.subscribe, store.getState));
  const Cover = () => null;

  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Projects" component={Subscriber} />
        <Stack.Screen name="Settings" component={Cover} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  onRender.mockClear();
  act(() => navigation.navigate('Settings'));
  return { store, onRender, goBack: () => act(() => navigation.goBack()) };
}

afterEach(() => jest.useRealTimers());

it('does not render for a change while covered', () => {
  const { store, onRender } = renderCoveredSubscriber();

  act(() => store.setState('changed'));

  expect(onRender).not.toHaveBeenCalled();
});

it('renders that change on focus', () => {
  const { store, onRender, goBack } = renderCoveredSubscriber();
  act(() => store.setState('changed'));

  goBack();

  expect(onRender.mock.calls).toEqual([['changed']]);
});

it('does not render on focus if nothing changed', () => {
  const { onRender, goBack } = renderCoveredSubscriber();

  goBack();

  expect(onRender).not.toHaveBeenCalled();
});

it('renders on focus after midnight', () => {
  jest.useFakeTimers();
  const { onRender, goBack } = renderCoveredSubscriber();
  jest.setSystemTime(addDays(Date.now(), 1));

  goBack();

  expect(onRender).toHaveBeenCalledTimes(1);
});
