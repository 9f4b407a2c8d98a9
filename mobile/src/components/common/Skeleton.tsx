import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';
import { Card } from './Card';

export function SkeletonBlock(size: Pick<ViewStyle, 'width' | 'height'>) {
  return <View style={[useStyles().block, size]} />;
}

const LIST_ROW_COUNT = 5;

/** `cover` is a detail screen whose picture starts under the status bar. */
export type SkeletonVariant = 'list' | 'detail' | 'cover';

/** Outlines a list of picture rows, or a detail screen, while it loads. */
export function Skeleton({ variant = 'list' }: { variant?: SkeletonVariant }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.container}>
      {variant === 'list' ? (
        Array.from({ length: LIST_ROW_COUNT }, (_, index) => (
          <Card key={index} style={styles.row}>
            <SkeletonBlock width={72} height={72} />
            <View style={styles.lines}>
              <SkeletonBlock width="70%" height={16} />
              <SkeletonBlock width="45%" height={12} />
            </View>
          </Card>
        ))
      ) : (
        <>
          {variant === 'cover' ? <View style={styles.cover} /> : <SkeletonBlock height={220} />}
          <SkeletonBlock width="60%" height={28} />
          <SkeletonBlock height={14} />
          <SkeletonBlock width="80%" height={14} />
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flex: 1, gap: SPACING.md, padding: SPACING.lg, overflow: 'hidden' },
  block: { borderRadius: RADIUS.picture, backgroundColor: colors.border },
  cover: {
    height: '42%',
    margin: -SPACING.lg,
    marginBottom: SPACING.sm,
    backgroundColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
}));
