import type { ReactNode } from 'react';

import { CodeScanner } from '@/components/scanner/CodeScanner';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { useAdapters } from '@/contexts/ServicesContext';
import { useCamera } from '@/hooks/useCamera';

interface ScanCodeSheetProps {
  title: string;
  onScan: (text: string) => void;
  /** Also called after a scan. */
  onClose: () => void;
}

/** Scans one code into a form. */
export function ScanCodeSheet({ title, onScan, onClose }: ScanCodeSheetProps): ReactNode {
  const adapters = useAdapters();
  const camera = useCamera();

  function handleScan(text: string): void {
    adapters.playHaptic('success');
    onScan(text);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <CodeScanner
        camera={camera}
        permissionReason="Quadrat needs the camera to read the code. You can also type it."
        isRounded
        onScan={handleScan}
      />
      {camera.problem ? (
        <Button variant="secondary" icon="keyboard" label="Type it instead" onPress={onClose} />
      ) : (
        <Button variant="secondary" {...camera.torchButton} />
      )}
    </Sheet>
  );
}
