import { useState, type ReactNode } from 'react';

import { PhotoCaptureSheet } from '@/components/photo/PhotoCaptureSheet';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { attachImages } from '@/services/photos/attachImages';
import type { PhotoDraft } from '@/services/photos/PhotoFiles';

/** Takes or chooses photos and stores their files. If `onPicked` rejects, its error is shown. */
export function usePhotoPicker(onPicked: (drafts: PhotoDraft[]) => void | Promise<void>): {
  openPicker: () => void;
  pickerSheet: ReactNode;
} {
  const { photoFiles } = useOpenProject();
  const [isOpen, setIsOpen] = useState(false);

  return {
    openPicker: () => setIsOpen(true),
    pickerSheet: isOpen && (
      <PhotoCaptureSheet
        onImages={(images) => attachImages(photoFiles, images, onPicked)}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
