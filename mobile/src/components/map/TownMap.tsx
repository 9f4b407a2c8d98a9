import { createMapStyle } from '@okolo/common/mapStyle';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useInstallation } from '../../context/ContentContext';
import { useLocationState } from '../../context/LocationContext';
import { useServices } from '../../context/ServicesContext';
import { useLanguage, useTheme } from '../../context/SettingsContext';
import type { Installation } from '../../offline/types';
import type { CameraTarget, MapViewProps } from '../../services/mapView';
import { createStyleHook } from '../../styles/createStyleHook';
import { MAX_FIXED_BOX_FONT_SCALE, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { TOWN_ZOOM } from './camera';
import { PIN_IMAGES } from './pinImages';
import { createPositionLayers, createPositionOverlay } from './positionOverlay';

interface TownMapProps extends Pick<MapViewProps, 'ref' | 'overlays' | 'onPress' | 'onUserMove'> {
  /** Defaults to the town's centre. */
  initialCamera?: CameraTarget;
  isInteractive?: boolean;
  /** The accessible name. */
  label?: string;
  /** The height of whatever covers the map's lower edge. The attribution stays above it. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
}

/** The offline base map with `overlays`, the user's position and the attribution. */
export function TownMap(props: TownMapProps) {
  const installation = useInstallation();
  return installation && <InstalledMap installation={installation} {...props} />;
}

function InstalledMap({
  installation: { map, town },
  initialCamera,
  overlays,
  isInteractive = true,
  label,
  bottomInset = 0,
  style,
  ...mapProps
}: TownMapProps & { installation: Installation }) {
  const { t } = useTranslation();
  const { MapView, files } = useServices();
  const { colors, colorScheme } = useTheme();
  const language = useLanguage();
  const styles = useStyles();
  const fix = useLocationState(state => state.fix);

  const mapStyle = useMemo(
    () =>
      createMapStyle({
        tilePackUrl: files.getFileUri(map.tilePackPath),
        glyphsUrl: files.getFileUri(map.glyphDirectory),
        bounds: map.bounds,
        colorScheme,
        language,
      }),
    [colorScheme, files, language, map],
  );
  const positionLayers = useMemo(() => createPositionLayers(colors), [colors]);
  const positionOverlay = useMemo(
    () => createPositionOverlay(fix, positionLayers),
    [fix, positionLayers],
  );

  return (
    <View style={[styles.container, style]}>
      <MapView
        {...mapProps}
        mapStyle={mapStyle}
        initialCamera={
          initialCamera ?? { center: [town.centerLon, town.centerLat], zoom: TOWN_ZOOM }
        }
        overlays={[...overlays, positionOverlay]}
        images={PIN_IMAGES}
        isInteractive={isInteractive}
        accessibilityLabel={label ?? t('map.label')}
      />
      <AppText
        color="mutedText"
        maxFontSizeMultiplier={MAX_FIXED_BOX_FONT_SCALE}
        style={[styles.attribution, { bottom: bottomInset + SPACING.sm }]}
      >
        {t('map.attribution')}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  attribution: {
    position: 'absolute',
    left: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    fontSize: 11,
    lineHeight: 16,
    backgroundColor: `${colors.background}CC`,
    pointerEvents: 'none',
  },
}));
