import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ContentColumn } from '../components/common/ContentColumn';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { TabHeader } from '../components/common/TabHeader';
import { LiftLog } from '../components/history/LiftLog';
import { SkinLog } from '../components/history/SkinLog';
import { useLayoutMetrics } from '../hooks/useLayoutMetrics';

const SEGMENTS = [
  { value: 'lifts', label: 'Lifts' },
  { value: 'skin', label: 'Skin' },
];

export function HistoryScreen() {
  const navigation = useNavigation();
  const { isShort } = useLayoutMetrics();
  const [segment, setSegment] = useState('lifts');
  const Log = segment === 'lifts' ? LiftLog : SkinLog;
  const header = (
    <>
      <TabHeader
        title="History"
        action={{
          label: 'Summary',
          icon: 'clipboard-outline',
          onPress: () => navigation.navigate('Summary'),
        }}
      />
      <ContentColumn>
        <SegmentedControl
          label="History"
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
        />
      </ContentColumn>
    </>
  );
  return (
    <ScreenFrame>
      {!isShort && header}
      <Log header={isShort ? header : null} />
    </ScreenFrame>
  );
}
