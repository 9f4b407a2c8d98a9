import type { StyleProp, ViewStyle } from 'react-native';

import type { Place } from '../../offline/types';
import { Picture } from '../common/Picture';
import { useCategoryStyle } from './categoryStyle';

/** The place's first thumbnail, or its category icon. */
export function PlacePicture({ place, style }: { place: Place; style: StyleProp<ViewStyle> }) {
  const categoryStyle = useCategoryStyle(place.categoryId);
  return <Picture url={place.thumbnailUrls.at(0)} {...categoryStyle} style={style} />;
}
