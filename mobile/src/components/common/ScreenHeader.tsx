import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  /** The first screen of a tab has a larger title and no Back button. */
  isTabRoot?: boolean;
}

/** Children are actions at the end of the row. */
export function ScreenHeader({ title, isTabRoot, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.header, isTabRoot && styles.rootHeader]}>
      {!isTabRoot && (
        <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigation.goBack} />
      )}
      <View style={styles.title}>
        {title ? (
          <AppText variant={isTabRoot ? 'title' : 'heading'} numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** A Back button over a photo or a map, in a `Screen` without the top edge. Render it last. */
export function FloatingBackButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <IconButton
      icon={ArrowLeft}
      label={t('common.back')}
      variant="floating"
      onPress={navigation.goBack}
      style={[styles.floatingButton, { top: insets.top + SPACING.sm }]}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  rootHeader: { paddingLeft: SPACING.lg },
  title: { flex: 1 },
  floatingButton: { position: 'absolute', left: SPACING.lg },
});
