import { HOLD_OPTIONS_SECONDS } from '../../domain/records';
import { useSettings } from '../../hooks/useSettings';
import { formatHoldDuration } from '../../utils/formatDuration';
import { Footnote } from '../common/Footnote';
import { OptionGrid } from '../common/OptionGrid';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

const OPTIONS = [
  { value: null, label: 'Off' },
  ...HOLD_OPTIONS_SECONDS.map((value) => ({ value, label: formatHoldDuration(value) })),
];

export function HoldTimerSection() {
  const { settings, saveSettings } = useSettings();
  return (
    <>
      <SectionHeader title="Hold timer" />
      <RowGroup>
        <OptionGrid
          label="Hold timer"
          options={OPTIONS}
          value={settings.holdDurationSeconds}
          onChange={(holdDurationSeconds) => saveSettings({ holdDurationSeconds })}
        />
      </RowGroup>
      <Footnote>Adds a button to Today that times a hold, then logs the lift.</Footnote>
    </>
  );
}
