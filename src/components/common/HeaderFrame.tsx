import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, use, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { HeaderHeightContext } from '../../context/HeaderHeightContext';
import { HEADER_HEIGHT, SPACING } from '../../theme/metrics';
import { ContentColumn } from './ContentColumn';

/** Lays out a header and reports its height while its screen is focused. */
export function HeaderFrame({ children }: PropsWithChildren) {
  const reportHeight = use(HeaderHeightContext);
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(HEADER_HEIGHT);

  useEffect(() => {
    if (isFocused) reportHeight(height);
  }, [height, isFocused, reportHeight]);

  return (
    <ContentColumn
      style={styles.header}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {children}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    justifyContent: 'center',
    paddingVertical: SPACING.extraSmall,
  },
});
