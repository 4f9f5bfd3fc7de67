import { Footnote } from '../components/common/Footnote';
import { RowGroup } from '../components/common/RowGroup';
import { Sheet } from '../components/common/Sheet';
import { PauseOption } from '../components/today/PauseOption';
import { PAUSE_OPTIONS_MINUTES } from '../domain/settings';

export function PauseScreen() {
  return (
    <Sheet title="Pause reminders">
      <Footnote>For time out of your chair. Reminders start again by themselves.</Footnote>
      <RowGroup>
        {PAUSE_OPTIONS_MINUTES.map((durationMin) => (
          <PauseOption key={durationMin} durationMin={durationMin} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
