import { useState, type ComponentProps, type ReactNode } from 'react';

import { CameraPreview } from '@/components/camera/CameraPreview';
import { ScanFrame } from '@/components/scanner/ScanFrame';
import { ScanDebouncer } from '@/services/scanner/ScanDebouncer';
import { isInsideFrame } from '@/services/scanner/scanFrame';
import type { DetectedCode } from '@/types/mediaAdapters';

interface CodeScannerProps extends Pick<
  ComponentProps<typeof CameraPreview>,
  'camera' | 'permissionReason' | 'isRounded'
> {
  onScan: (text: string) => void;
}

/** Calls `onScan` once each time that a code enters the frame. */
export function CodeScanner({ onScan, ...previewProps }: CodeScannerProps): ReactNode {
  const [debouncer] = useState(() => new ScanDebouncer());

  function handleCodeDetected(code: DetectedCode): void {
    const text = code.text.trim();
    if (text === '' || !isInsideFrame(code)) return;

    if (debouncer.registerDetection(text, performance.now())) onScan(text);
  }

  return (
    <CameraPreview
      {...previewProps}
      onCodeDetected={handleCodeDetected}
      onReady={() => debouncer.restartInterval(performance.now())}
    >
      <ScanFrame />
    </CameraPreview>
  );
}
