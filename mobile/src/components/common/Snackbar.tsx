import { View } from 'react-native';

import { useShowSnackbar, useSnackbarContent } from '../../context/SnackbarContext';
import { createStyleHook } from '../../styles/createStyleHook';
import { FLOATING_SHADOW, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function Snackbar({ bottomInset }: { bottomInset: number }) {
  const styles = useStyles();
  const content = useSnackbarContent();
  const showSnackbar = useShowSnackbar();
  if (!content) {
    return null;
  }
  const { message, action } = content;

  function runAction() {
    showSnackbar(null);
    action?.onPress();
  }

  return (
    <View style={[styles.snackbar, { bottom: bottomInset + SPACING.md }]}>
      <AppText variant="label" color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="button" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  snackbar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,

    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
    ...FLOATING_SHADOW,
  },
  message: { flex: 1, padding: SPACING.lg },
  action: {
    maxWidth: '50%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingRight: SPACING.lg,
  },
}));
