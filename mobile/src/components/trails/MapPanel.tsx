import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';

/** A panel that follows a map and covers `RADIUS.sheet` points of its lower edge. */
export function MapPanel({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    maxHeight: '62%',
    marginTop: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: SPACING.md, padding: SPACING.lg },
}));
