import type { PropsWithChildren } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';

/** A panel over the lower part of a map that fills their common parent. */
export function MapPanel({ children, onLayout }: PropsWithChildren<Pick<ViewProps, 'onLayout'>>) {
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={styles.panel}>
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
    maxHeight: '68%',
    marginTop: 'auto',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: SPACING.md, padding: SPACING.lg },
}));
