import Headphones from 'lucide-react-native/icons/headphones';

import type { GuideStop } from '../../offline/audioGuide';
import { RADIUS } from '../../styles/theme';
import { Picture } from '../common/Picture';

/** The thumbnail of the stop's place, or headphones. */
export function StopPicture({ stop, size }: { stop: GuideStop; size: number }) {
  return (
    <Picture
      url={stop.place?.thumbnailUrls[0]}
      icon={Headphones}
      iconSize={size * 0.42}
      style={{ width: size, height: size, borderRadius: RADIUS.picture }}
    />
  );
}
