import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../context/SettingsContext';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';

export function Logo() {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Okolo" style={styles.logo}>
      <Svg width={30} height={30} viewBox="8 8 48 48">
        <Circle cx={32} cy={32} r={19} fill="none" stroke={colors.accent} strokeWidth={7} />
        <Path d="M21 39l8.5-14 4.5 7.4 3-4 6 10.6z" fill={colors.primary} />
        <Circle
          cx={46}
          cy={18}
          r={7}
          fill={colors.primary}
          stroke={colors.background}
          strokeWidth={3}
        />
      </Svg>
      <AppText variant="heading" role="none">
        okolo
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
