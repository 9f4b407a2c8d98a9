import type { ApiSchemas } from '@okolo/common/api';
import { CommonActions } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

export function NoticeCard({ notice }: { notice: ApiSchemas['Notice'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { localize, formatDate } = useFormatters();
  const openTarget = useOpenTarget((name, params) =>
    navigation.dispatch(CommonActions.navigate(name, params)),
  );
  const { targetType, targetId } = notice;
  const body = localize(notice.body);

  return (
    <Card style={styles.card}>
      <View style={styles.caption}>
        <Icon icon={Megaphone} size={16} />
        <AppText variant="small" color="primary">
          {formatDate(notice.sentAt, 'PPP, HH:mm')}
        </AppText>
      </View>
      <AppText variant="subheading">{localize(notice.title)}</AppText>
      {body ? <AppText selectable>{body}</AppText> : null}
      {targetType !== 'none' && targetId !== null && (
        <Button
          variant="outlined"
          label={t(`notices.open.${targetType}`)}
          onPress={() => openTarget(targetType, targetId)}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  action: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
