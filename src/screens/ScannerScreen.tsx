import type { ReactNode } from 'react';

import { CodeScanner } from '@/components/scanner/CodeScanner';
import { ScanPanel } from '@/components/scanner/ScanPanel';
import { Screen } from '@/components/shared/Screen';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useCamera } from '@/hooks/useCamera';
import { useProjectName } from '@/hooks/useProjectSummary';
import { useScanLookup } from '@/hooks/useScanLookup';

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
        <ScanPanel {...lookup} hasCamera={!camera.problem} />
      </Screen>
    </ThemeContext>
  );
}
