import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AccountSettings } from '@/components/account/AccountSettings';
import { Card } from '@/components/shared/Card';
import { FieldLabel } from '@/components/shared/FieldLabel';
import { Screen } from '@/components/shared/Screen';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useServices } from '@/contexts/ServicesContext';
import { usePreferences } from '@/hooks/usePreferences';

const THEME_OPTIONS = [
  { value: 'light', label: 'Light', icon: 'light-mode' },
  { value: 'dark', label: 'Dark', icon: 'dark-mode' },
  { value: 'system', label: 'System', icon: 'contrast' },
] as const;

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

export function SettingsScreen(): ReactNode {
  const isSignedIn = useStore(useServices().auth.state, ({ user }) => user !== null);
  const { theme, units, updatePreferences } = usePreferences();

  return (
    <Screen title="Settings">
      <Card>
        <View>
          <FieldLabel label="Theme" />
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={(value) => updatePreferences({ theme: value })}
          />
        </View>
        <View>
          <FieldLabel label="Units" />
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            value={units}
            onChange={(value) => updatePreferences({ units: value })}
          />
        </View>
      </Card>
      {isSignedIn && <AccountSettings />}
    </Screen>
  );
}
