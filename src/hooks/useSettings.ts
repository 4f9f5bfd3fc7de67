import type { SettingsChanges } from '../domain/settings';
import { useAppSelector } from '../state/hooks';
import { selectSettings } from '../state/slices/settingsSlice';
import { updateSettings } from '../state/slices/settingsThunks';
import { useSave } from './useSave';

export function useSettings() {
  const save = useSave();
  const settings = useAppSelector(selectSettings);
  const saveSettings = (changes: SettingsChanges) => void save(updateSettings(changes));
  return { settings, saveSettings };
}
