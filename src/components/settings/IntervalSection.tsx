import { INTERVAL_OPTIONS_MINUTES } from '../../domain/records';
import { useSettings } from '../../hooks/useSettings';
import { formatInterval } from '../../utils/formatDuration';
import { OptionGrid } from '../common/OptionGrid';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

const OPTIONS = INTERVAL_OPTIONS_MINUTES.map((value) => ({ value, label: formatInterval(value) }));

export function IntervalSection() {
  const { settings, saveSettings } = useSettings();
  return (
    <>
      <SectionHeader title="Remind me every" />
      <RowGroup>
        <OptionGrid
          label="Remind me every"
          options={OPTIONS}
          value={settings.intervalMin}
          onChange={(intervalMin) => saveSettings({ intervalMin })}
        />
      </RowGroup>
    </>
  );
}
