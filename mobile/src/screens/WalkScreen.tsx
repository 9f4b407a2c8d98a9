import { useIsFocused } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MiniPlayer } from '../components/audio/MiniPlayer';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { MapPanel } from '../components/trails/MapPanel';
import { WalkAlert } from '../components/trails/WalkAlert';
import { WalkMap } from '../components/trails/WalkMap';
import { WalkFinishPanel, WalkProgressPanel } from '../components/trails/WalkPanel';
import { useWalkState } from '../context/WalkContext';
import { useKeepAwake } from '../hooks/useKeepAwake';
import type { ScreenProps } from '../navigation/routes';
import { SPACING } from '../styles/theme';

/** Active mode. Leaving the screen does not end the walk. */
export function WalkScreen({ navigation }: ScreenProps<'Walk'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const walk = useWalkState(currentWalk => currentWalk);
  const [panelHeight, setPanelHeight] = useState(0);
  const hasEnded = walk === null;

  useKeepAwake(isFocused && !hasEnded && !walk.progress.isFinished);

  useEffect(() => {
    if (hasEnded && isFocused) {
      navigation.goBack();
    }
  }, [hasEnded, isFocused, navigation]);

  if (!walk) {
    return <Screen />;
  }
  const { isFinished } = walk.progress;
  return (
    <Screen edges={['bottom']} footer={<MiniPlayer />}>
      <WalkMap key={walk.course.id} walk={walk} bottomInset={panelHeight} />
      <View style={[styles.topBar, { top: insets.top + SPACING.sm }]}>
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          variant="floating"
          onPress={navigation.goBack}
        />
        {!isFinished && <WalkAlert progress={walk.progress} />}
      </View>
      <MapPanel onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}>
        {isFinished ? <WalkFinishPanel walk={walk} /> : <WalkProgressPanel walk={walk} />}
      </MapPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
