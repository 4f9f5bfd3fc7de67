import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { ContentColumn } from '../common/ContentColumn';
import { Divider } from '../common/Divider';

interface Section<Item> {
  key: string;
  data: Item[];
}

interface HistoryListProps<Item, ItemSection> {
  header: ReactElement | null;
  footer: ReactNode;
  sections: (ItemSection & Section<Item>)[];
  renderSectionHeader(section: ItemSection): ReactNode;
  renderRow(item: Item): ReactNode;
  onEndReached?(): void;
}

interface HistoryCellProps<Item> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
  renderRow(item: Item): ReactNode;
}

/** Memoised, because SectionList re-renders every mounted cell whenever its window moves. */
function HistoryCell<Item>({ item, isFirst, isLast, renderRow }: HistoryCellProps<Item>) {
  const backgroundColor = useAppTheme().colors.surface;
  return useMemo(
    () => (
      <ContentColumn>
        <View
          style={[
            styles.row,
            { backgroundColor },
            isFirst && styles.firstRow,
            isLast && styles.lastRow,
          ]}
        >
          {!isFirst && <Divider />}
          {renderRow(item)}
        </View>
      </ContentColumn>
    ),
    [backgroundColor, isFirst, isLast, item, renderRow],
  );
}

/** A virtualised list that draws the rows of each section as one card. */
export function HistoryList<Item extends { id: string }, ItemSection>({
  header,
  footer,
  sections,
  renderSectionHeader,
  renderRow,
  onEndReached,
}: HistoryListProps<Item, ItemSection>) {
  const { colors } = useAppTheme();
  const listRef = useRef<SectionList<Item, ItemSection>>(null);
  const scrollToTop = () =>
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  useScrollToTop(useRef({ scrollToTop }));
  return (
    <SectionList<Item, ItemSection>
      ref={listRef}
      testID="history-list"
      sections={sections}
      stickySectionHeadersEnabled
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={<ContentColumn style={styles.footer}>{footer}</ContentColumn>}
      ListFooterComponentStyle={styles.grow}
      renderSectionHeader={({ section }) => (
        <ContentColumn style={[styles.sectionHeader, { backgroundColor: colors.background }]}>
          {renderSectionHeader(section)}
        </ContentColumn>
      )}
      renderItem={({ item, index, section }) => (
        <HistoryCell
          item={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          renderRow={renderRow}
        />
      )}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, paddingBottom: SPACING.medium },
  sectionHeader: { paddingTop: SPACING.medium, paddingBottom: SPACING.small },
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADIUS.medium, borderTopRightRadius: RADIUS.medium },
  lastRow: { borderBottomLeftRadius: RADIUS.medium, borderBottomRightRadius: RADIUS.medium },
  footer: { flexGrow: 1, paddingTop: SPACING.medium },
});
