import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/SettingsContext';
import { useAssetUri } from '../../hooks/useContent';
import { resolveApiUrl } from '../../lib/httpClient';
import { TINT_ALPHA } from '../../styles/theme';

interface PictureProps {
  /** An asset URL from the content. */
  url: string | null | undefined;
  /** Shown on a tint of `color` where there is no photo. */
  icon: LucideIcon;
  color?: string;
  iconSize?: number;
  /** The accessible name. Without it the picture is decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows the downloaded photo. A feed photo that has not been downloaded yet loads from the server. */
export function Picture({ url, icon: Glyph, color, iconSize = 28, label, style }: PictureProps) {
  const { httpClient } = useServices();
  const { colors } = useTheme();
  const getAssetUri = useAssetUri();
  const [failedUris, setFailedUris] = useState<string[]>([]);

  const candidateUris = url ? [getAssetUri(url), resolveApiUrl(httpClient, url)] : [];
  const uri = candidateUris.find(candidate => !failedUris.includes(candidate));
  const iconColor = color ?? colors.primary;

  return (
    <View style={[styles.frame, { backgroundColor: iconColor + TINT_ALPHA }, style]}>
      {uri ? (
        <Image
          key={uri}
          source={{ uri }}
          role="img"
          accessible={Boolean(label)}
          aria-label={label}
          aria-hidden={!label}
          accessibilityIgnoresInvertColors
          onError={() => setFailedUris(uris => [...uris, uri])}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Glyph color={iconColor} size={iconSize} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
