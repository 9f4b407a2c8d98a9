import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { TrailNode } from '../../offline/trailNetwork';
import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { JunctionPicker } from './JunctionPicker';

interface EndpointFieldProps {
  endpoint: 'from' | 'to';
  nodes: TrailNode[];
  node: TrailNode | null;
  /** A press on the map fills this field. */
  isActive: boolean;
  onChange(nodeId: string): void;
}

export function EndpointField({ endpoint, nodes, node, isActive, onChange }: EndpointFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { localize } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const label = t(`trips.endpoint.${endpoint}`);
  const value = node ? localize(node.name) : t('trips.chooseJunction');

  function selectNode(nodeId: string) {
    setIsPicking(false);
    onChange(nodeId);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={() => setIsPicking(true)}
        style={[styles.field, isActive && styles.activeField]}
      >
        <Icon icon={endpoint === 'from' ? Footprints : Flag} size={18} />
        <View style={styles.text}>
          <AppText variant="small" color="mutedText">
            {label}
          </AppText>
          <AppText variant="label" color={node ? 'text' : 'mutedText'} numberOfLines={1}>
            {value}
          </AppText>
        </View>
      </Touchable>
      <Sheet
        isOpen={isPicking}
        title={t(`trips.pickerTitle.${endpoint}`)}
        isFullHeight
        onClose={() => setIsPicking(false)}
      >
        <JunctionPicker nodes={nodes} onSelect={selectNode} />
      </Sheet>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeField: { borderColor: colors.primary },
  text: { flex: 1 },
}));
