import type { CategoryKey } from '@okolo/common/categories';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { useCategoryStyle } from './categoryStyle';

export function CategoryLabel({ category }: { category: CategoryKey }) {
  const { t } = useTranslation();
  const { icon: Glyph, color } = useCategoryStyle(category);
  return (
    <View style={styles.label}>
      <Glyph color={color} size={15} />
      <AppText variant="caption" color="mutedText">
        {t(`places.category.${category}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
