import { DisclaimerCard } from '../components/common/DisclaimerCard';
import { Footnote } from '../components/common/Footnote';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { getDayKey } from '../domain/time';
import { useAppSelector } from '../state/hooks';
import { selectSettings } from '../state/slices/settingsSlice';
import { formatFullDate } from '../utils/formatDate';

export function DisclaimerScreen() {
  const { disclaimerAcceptedAt } = useAppSelector(selectSettings);
  return (
    <Screen header={<StackHeader title="Disclaimer" />}>
      <DisclaimerCard />
      {!!disclaimerAcceptedAt && (
        <Footnote>{`You accepted this on ${formatFullDate(getDayKey(Date.parse(disclaimerAcceptedAt)))}.`}</Footnote>
      )}
    </Screen>
  );
}
