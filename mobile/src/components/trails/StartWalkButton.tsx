import Footprints from 'lucide-react-native/icons/footprints';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useLocationStore } from '../../context/LocationContext';
import { useWalkState, useWalkStore } from '../../context/WalkContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useAppNavigation } from '../../navigation/routes';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/theme';
import type { Course } from '../../utils/course';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** Explains why Start is disabled, and opens the system settings. */
export function LocationDeniedNote() {
  const { t } = useTranslation();
  const { permission, requestAccess } = useLocationAccess();
  if (permission !== 'denied') {
    return null;
  }
  return (
    <Touchable onPress={requestAccess} style={styles.note}>
      <Icon icon={MapPinOff} color="warningText" />
      <AppText variant="caption" color="mutedText" style={styles.noteText}>
        {t('walk.needsLocation')}{' '}
        <AppText variant="caption" color="primary" style={styles.link}>
          {t('common.openSettings')}
        </AppText>
      </AppText>
    </Touchable>
  );
}

/** Starts walking `course`, or returns to the walk if it is the one in progress. */
export function StartWalkButton({
  course,
  style,
}: {
  course: Course;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const navigation = useAppNavigation();
  const location = useLocationStore();
  const store = useWalkStore();
  const { permission, requestAccess } = useLocationAccess();
  const activeCourse = useWalkState(walk =>
    walk && !walk.progress.isFinished ? walk.course : null,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  async function startWalk() {
    if (permission !== 'granted' && !(await requestAccess())) {
      return;
    }
    store.startWalk(course);
    const { fix } = location.getState();
    if (fix) {
      store.applyFix(fix);
    }
    navigation.navigate('Walk');
  }

  if (activeCourse?.id === course.id) {
    return (
      <Button
        label={t('walk.continue')}
        icon={Footprints}
        onPress={() => navigation.navigate('Walk')}
        style={style}
      />
    );
  }
  return (
    <>
      <Button
        label={t('walk.start')}
        icon={Footprints}
        isDisabled={permission === 'denied'}
        onPress={activeCourse ? () => setIsConfirming(true) : startWalk}
        style={style}
      />
      {activeCourse && (
        <ConfirmationSheet
          isOpen={isConfirming}
          title={t('walk.replace.title')}
          message={t('walk.replace.message', { name: localize(activeCourse.name) })}
          confirmLabel={t('walk.replace.confirm')}
          onConfirm={startWalk}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  noteText: { flex: 1 },
  link: { fontWeight: '600' },
});
