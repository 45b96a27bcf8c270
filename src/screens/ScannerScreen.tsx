import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeScanner } from '@/components/scanner/CodeScanner';
import { ScanPanel } from '@/components/scanner/ScanPanel';
import { Screen } from '@/components/shared/Screen';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useCamera } from '@/hooks/useCamera';
import { useProjectName } from '@/hooks/useProjectSummary';
import { useScanLookup } from '@/hooks/useScanLookup';
import { SPACING } from '@/theme/metrics';

export function ScannerScreen(): ReactNode {
  const projectName = useProjectName();
  const camera = useCamera();
  const lookup = useScanLookup();

  return (
    <ThemeContext value="dark">
      <Screen
        title="Scan a tag"
        subtitle={projectName}
        actions={camera.problem ? [] : [camera.torchButton]}
        isScrollable={false}
      >
        <CodeScanner
          camera={camera}
          permissionReason="Quadrat needs the camera to read tags. You can also type a code below."
          onScan={lookup.lookUpCode}
        />
        <View style={styles.syncBadge}>
          <SyncBadge />
        </View>
        <ScanPanel {...lookup} hasCamera={!camera.problem} />
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  // Over the camera, because a small phone's header has room only for the torch button.
  syncBadge: { position: 'absolute', top: 0, right: SPACING.sm },
});
