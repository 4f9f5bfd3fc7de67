import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LiftEvent } from '../../domain/records';
import { useTodayKey } from '../../hooks/useClockSelector';
import { useLiftLog } from '../../hooks/useLiftLog';
import type { LiftLogSection } from '../../state/slices/liftLogSelectors';
import { SPACING } from '../../theme/metrics';
import { formatCount } from '../../utils/formatCount';
import { formatRelativeDate } from '../../utils/formatDate';
import { Button } from '../common/Button';
import { ContentColumn } from '../common/ContentColumn';
import { FailedPartitionRow } from '../common/FailedPartitionRow';
import { LoadingIndicator } from '../common/LoadingIndicator';
import { SectionHeader } from '../common/SectionHeader';
import { StatusMessage } from '../common/StatusMessage';
import { HistoryList } from './HistoryList';
import { LiftRow } from './LiftRow';
import { WeeklyChart } from './WeeklyChart';

const renderLiftRow = (lift: LiftEvent) => <LiftRow lift={lift} />;

interface LiftLogProps {
  header: ReactElement | null;
}

export function LiftLog({ header }: LiftLogProps) {
  const navigation = useNavigation();
  const todayKey = useTodayKey();
  const { sections, isLoading, isEmpty, hasOlderPage, loadOlderPage } = useLiftLog();

  function renderSectionHeader({ dayKey, data, failedPartition }: LiftLogSection) {
    if (failedPartition) return <FailedPartitionRow {...failedPartition} />;
    return (
      <SectionHeader
        title={formatRelativeDate(dayKey, todayKey, 'EEE, d MMM')}
        detail={formatCount(data.length, 'lift')}
      />
    );
  }

  function renderFooter() {
    if (isEmpty)
      return (
        <StatusMessage
          icon="timer-outline"
          title="No lifts yet"
          message="Each lift you log appears here."
        />
      );
    if (isLoading) return <LoadingIndicator />;
    return (
      hasOlderPage && <Button label="Show older days" variant="tonal" onPress={loadOlderPage} />
    );
  }

  return (
    <HistoryList
      header={
        <>
          {header}
          <ContentColumn style={styles.chart}>
            <WeeklyChart />
            <Button
              label="Add an earlier lift"
              icon="add"
              variant="tonal"
              onPress={() => navigation.navigate('BackdatedLift')}
            />
          </ContentColumn>
        </>
      }
      footer={renderFooter()}
      sections={sections}
      renderSectionHeader={renderSectionHeader}
      renderRow={renderLiftRow}
      onEndReached={loadOlderPage}
    />
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: SPACING.medium },
});
