import { setStringAsync } from 'expo-clipboard';
import { modelName } from 'expo-device';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { AppState } from 'react-native';

import { NativeDatePicker } from '@/adapters/NativeDatePicker';
import type { ServiceAdapters, SystemAdapters } from '@/types/coreAdapters';
import { runInBackground } from '@/utils/errors';

const HAPTICS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const systemAdapters: SystemAdapters &
  Pick<ServiceAdapters, 'deviceName' | 'watchForeground'> = {
  deviceName: modelName || 'Phone',
  DatePicker: NativeDatePicker,
  playHaptic: (kind) => runInBackground(HAPTICS[kind]()),
  openSystemSettings: openSettings,

  async openUrl(url) {
    await openURL(url);
  },

  async copyText(text) {
    await setStringAsync(text);
  },

  keepScreenAwake(tag) {
    const activation = activateKeepAwakeAsync(tag);
    runInBackground(activation);
    return () => runInBackground(activation.then(() => deactivateKeepAwake(tag)));
  },

  // `inactive` is a brief iOS state, such as during a permission prompt.
  watchForeground(listener) {
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
