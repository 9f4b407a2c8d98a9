import { type PropsWithChildren, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SCRIM_COLOR, SPACING } from '../../styles/theme';
import { AppText } from './AppText';

/** Dragging the title down by this many points closes the sheet. */
const DISMISS_DISTANCE = 80;

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  /** Called for a press on the backdrop, a drag down, Android Back and VoiceOver's escape. */
  onClose(): void;
  /** Takes the full height without scrolling, for children that hold their own list. */
  isFullHeight?: boolean;
}

export function Sheet({ isOpen, ...props }: SheetProps) {
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={props.onClose}
    >
      <SheetContent {...props} />
    </Modal>
  );
}

function SheetContent({ title, onClose, isFullHeight, children }: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: offset.get() }] }),
    [offset],
  );
  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .onUpdate(event => offset.set(Math.max(0, event.translationY)))
        .onEnd(event => {
          if (event.translationY > DISMISS_DISTANCE) {
            scheduleOnRN(onClose);
          }
          offset.set(withTiming(0));
        }),
    [offset, onClose],
  );

  return (
    // A modal is a separate native window on Android, so it needs its own gesture root.
    <GestureHandlerRootView style={styles.backdrop}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          onAccessibilityEscape={() => onClose()}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { paddingBottom: insets.bottom },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={styles.handle} />
              <AppText variant="heading">{title}</AppText>
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <View style={[styles.body, styles.fullHeight]}>{children}</View>
          ) : (
            <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: SCRIM_COLOR },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  fullHeight: { flex: 1 },
  header: { gap: SPACING.lg, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  body: { gap: SPACING.md, padding: SPACING.lg },
}));
