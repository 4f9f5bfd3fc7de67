import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SEVERITY_LABELS } from '../../data/severities';
import { getInitialSeverity } from '../../domain/areas';
import type { AreaNote, AreaRecord } from '../../domain/records';
import { getDayKey } from '../../domain/time';
import { useTodayKey } from '../../hooks/useClockSelector';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { SPACING } from '../../theme/metrics';
import { formatRelativeDate } from '../../utils/formatDate';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { SeverityMarker } from '../common/SeverityMarker';
import { TimelineEntry } from './TimelineEntry';

const MARKER_SIZE = 32;
const NOTES_PER_PAGE = 20;

interface AreaTimelineProps {
  record: AreaRecord;
}

/** Lists an area's history, newest first. */
export function AreaTimeline({ record }: AreaTimelineProps) {
  const formatTime = useTimeFormatter();
  const todayKey = useTodayKey();
  const [noteCount, setNoteCount] = useState(NOTES_PER_PAGE);
  const { area, notes } = record;
  const initialSeverity = getInitialSeverity(record);
  const visibleNotes = notes.slice(-noteCount).reverse();
  const isAfterResolution = (note: AreaNote) =>
    !!area.resolvedOn && getDayKey(Date.parse(note.at)) > area.resolvedOn;

  function renderNote({ id, at, text, severityChange: change }: AreaNote) {
    const noteAt = Date.parse(at);
    const date = `${formatRelativeDate(getDayKey(noteAt), todayKey)}, ${formatTime(noteAt)}`;
    if (!change) {
      const marker = <IconTile isRound name="chatbubble" tone="neutral" size={MARKER_SIZE} />;
      return <TimelineEntry key={id} marker={marker} text={text} date={date} />;
    }
    const marker = <SeverityMarker severity={change.to} size={MARKER_SIZE} />;
    const title = `Changed from ${SEVERITY_LABELS[change.from]} to ${SEVERITY_LABELS[change.to]}`;
    return <TimelineEntry key={id} marker={marker} title={title} text={text} date={date} />;
  }

  return (
    <Card>
      <View>
        {visibleNotes.filter(isAfterResolution).map(renderNote)}
        {!!area.resolvedOn && (
          <TimelineEntry
            marker={<IconTile isRound name="checkmark-done" size={MARKER_SIZE} />}
            title="Marked resolved"
            date={formatRelativeDate(area.resolvedOn, todayKey)}
          />
        )}
        {visibleNotes.filter((note) => !isAfterResolution(note)).map(renderNote)}
        {notes.length > noteCount && (
          <Button
            label="Show earlier notes"
            variant="tonal"
            style={styles.button}
            onPress={() => setNoteCount(noteCount + NOTES_PER_PAGE)}
          />
        )}
        <TimelineEntry
          isLast
          marker={<SeverityMarker severity={initialSeverity} size={MARKER_SIZE} />}
          title={`First noticed as ${SEVERITY_LABELS[initialSeverity]}`}
          date={formatRelativeDate(area.openedOn, todayKey)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: SPACING.medium },
});
