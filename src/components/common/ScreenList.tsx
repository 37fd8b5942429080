import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from 'src/theme';

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A long list of cards, for a Screen with `isScrollable={false}`. It scrolls from edge to edge. */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <View style={styles.container}>
      <FlashList
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponentStyle={props.ListHeaderComponent ? styles.header : undefined}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // The default keeps the visible rows in place, which hides a row that moves to the top.
        maintainVisibleContentPosition={{disabled: true}}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, marginHorizontal: -SPACING.lg},
  content: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl},
  header: {paddingBottom: SPACING.md},
  separator: {height: SPACING.md},
});
