import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/SettingsContext';
import { SPACING } from '../../styles/theme';

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** Enables pull to refresh, whose spinner shows until the promise settles. */
  onRefresh?(): Promise<unknown>;
}

/** A virtualized list of spaced cards. */
export function CardList<Item>({ onRefresh, ...props }: CardListProps<Item>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      // By default FlashList would keep a newly published first item above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        )
      }
      {...props}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  separator: { height: SPACING.md },
});
