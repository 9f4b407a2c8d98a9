import { useFormat } from '../../hooks/useFormat';
import { useCategories } from '../../hooks/useTown';
import { ContentListPage } from '../content/ContentListPage';
import { CategoryThumbnail } from './categoryAppearance';
import { placeType, type Place } from './placeType';

export function PlaceListPage() {
  const { localize } = useFormat();
  const categories = useCategories().data;

  function getSubtitle(place: Place): string {
    const category = categories?.find(({ id }) => id === place.categoryId);
    return [category && localize(category.name), place.addressText].filter(Boolean).join(' · ');
  }

  return (
    <ContentListPage
      type={placeType}
      getSubtitle={getSubtitle}
      renderThumbnail={place => (
        <CategoryThumbnail category={place.categoryId} imageUrl={place.thumbnailUrls[0]} />
      )}
    />
  );
}
