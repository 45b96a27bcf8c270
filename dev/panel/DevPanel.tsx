import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { FieldLabel } from '@/components/shared/FieldLabel';
import { ListGroup } from '@/components/shared/ListGroup';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { TextField } from '@/components/shared/TextField';
import { SPACING } from '@/theme/metrics';
import { TEST_LOGINS, TEST_PASSWORD } from '@dev/demo/testLogins';
import type { FakeDevice, FakeDeviceState } from '@dev/fakes/device';
import type { Backend } from '@dev/fakes/network';
import { Mailbox } from '@dev/panel/Mailbox';

const PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Granted' },
  { value: 'undetermined', label: 'Not asked' },
  { value: 'blocked', label: 'Denied' },
] as const;

export interface DevPanelProps {
  device: FakeDevice;
  backend: Backend;
}

export function DevPanel({ device, backend }: DevPanelProps): ReactNode {
  const state = useStore(device);
  const [tagText, setTagText] = useState('T-014');

  function handleGpsText(text: string): void {
    const [lat = NaN, lng = NaN, accuracyM = 3] = text.split(',').map(Number);
    const isValid = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && accuracyM >= 0;
    device.setState({ gps: isValid ? { lat, lng, accuracyM } : null });
  }

  // A real permission changes in the system settings, while the app is in the background.
  function changeInSystemSettings(changes: Partial<FakeDeviceState>): void {
    device.setState({ ...changes, isForeground: false });
    device.setState({ isForeground: true });
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <SectionTitle title="Fake phone" />
      <ListGroup>
        <SwitchRow
          title="Airplane mode"
          isOn={state.isAirplaneMode}
          onChange={(isAirplaneMode) => device.setState({ isAirplaneMode })}
        />
        <SwitchRow
          title="Storage full"
          isOn={state.isStorageFull}
          onChange={(isStorageFull) => device.setState({ isStorageFull })}
        />
        <SwitchRow
          title="Map token refused"
          isOn={state.isMapTokenRejected}
          onChange={(isMapTokenRejected) => changeInSystemSettings({ isMapTokenRejected })}
        />
      </ListGroup>
      <Card>
        <TextField
          label="GPS"
          hint="Latitude, longitude, accuracy. Empty for no fix."
          defaultValue={
            state.gps ? `${state.gps.lat}, ${state.gps.lng}, ${state.gps.accuracyM}` : ''
          }
          onChangeText={handleGpsText}
        />
        <TextField label="Tag to scan" value={tagText} onChangeText={setTagText} />
        <Button
          variant="secondary"
          label={state.visibleTag ? 'Take the tag away' : 'Hold it up to the camera'}
          onPress={() =>
            device.setState({
              visibleTag: state.visibleTag ? null : { text: tagText, isInsideFrame: true },
            })
          }
        />
        <FieldLabel label="Location permission" />
        <SegmentedControl
          label="Location permission"
          options={PERMISSION_OPTIONS}
          value={state.locationPermission}
          onChange={(locationPermission) => changeInSystemSettings({ locationPermission })}
        />
        <FieldLabel label="Camera permission" />
        <SegmentedControl
          label="Camera permission"
          options={PERMISSION_OPTIONS}
          value={state.cameraPermission}
          onChange={(cameraPermission) => changeInSystemSettings({ cameraPermission })}
        />
      </Card>

      <SectionTitle title={`Test logins · password ${TEST_PASSWORD}`} />
      <Card>
        {Object.entries(TEST_LOGINS).map(([role, { email }]) => (
          <AppText key={role} variant="note" selectable>
            {email} ({role})
          </AppText>
        ))}
      </Card>

      <Mailbox backend={backend} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 340 },
  content: { gap: SPACING.md },
});
