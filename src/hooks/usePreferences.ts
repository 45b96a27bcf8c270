import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useErrorToast } from '@/hooks/useAction';
import type { Preferences } from '@/services/preferences/preferences';

export function usePreferences(): Preferences & {
  updatePreferences: (changes: Partial<Preferences>) => void;
} {
  const { preferences } = useServices();
  const showError = useErrorToast();

  return {
    ...useStore(preferences.store),
    updatePreferences: (changes) => {
      preferences.updateValue((value) => ({ ...value, ...changes })).catch(showError);
    },
  };
}
