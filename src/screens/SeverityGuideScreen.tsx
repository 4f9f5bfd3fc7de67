import { Footnote } from '../components/common/Footnote';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { SeverityRow } from '../components/common/SeverityRow';
import { StackHeader } from '../components/common/StackHeader';
import { SKIN_TONE_MESSAGE } from '../data/severities';
import { SEVERITIES } from '../domain/records';

export function SeverityGuideScreen() {
  return (
    <Screen header={<StackHeader title="Severity descriptions" />}>
      <RowGroup>
        {SEVERITIES.map((severity) => (
          <SeverityRow key={severity} severity={severity} />
        ))}
      </RowGroup>
      <Footnote>{SKIN_TONE_MESSAGE}</Footnote>
    </Screen>
  );
}
