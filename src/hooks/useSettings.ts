import { useSave } from './useSave';
import type { SettingsChanges } from '../domain/settings';
import { useAppSelector } from '../state/hooks';
import { selectSettings } from '../state/slices/settingsSlice';
import { updateSettings } from '../state/slices/settingsThunks';

export function useSettings() {
  const save = useSave();
  const settings = useAppSelector(selectSettings);
  const saveSettings = (changes: SettingsChanges) => void save(updateSettings(changes));
  return { settings, saveSettings };
}
