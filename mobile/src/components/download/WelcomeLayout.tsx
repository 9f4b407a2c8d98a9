import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { CoverPanel, CoverScrollView } from '../common/CoverScrollView';
import { Landscape } from '../common/Landscape';
import { Logo } from '../common/Logo';
import { Screen } from '../common/Screen';

interface WelcomeLayoutProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Stays in view on a screen too small for the whole page. */
  actions?: ReactNode;
}

/** The frame of the first-run screens. The illustration takes whatever height the text leaves. */
export function WelcomeLayout({ title, message, actions, children }: WelcomeLayoutProps) {
  return (
    <Screen edges={['bottom']} footer={actions && <View style={styles.actions}>{actions}</View>}>
      <CoverScrollView>
        <View style={styles.illustration}>
          <Landscape />
        </View>
        <CoverPanel>
          <View style={styles.introduction}>
            <Logo />
            <AppText variant="title" style={styles.title}>
              {title}
            </AppText>
            <AppText color="mutedText">{message}</AppText>
          </View>
          {children}
        </CoverPanel>
      </CoverScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, minHeight: 150 },
  introduction: { gap: SPACING.sm },
  title: { fontSize: 25, lineHeight: 32 },
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
