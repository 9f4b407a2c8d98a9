import { LANGUAGES } from '@okolo/common/localized';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Signpost from 'lucide-react-native/icons/signpost';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../context/SettingsContext';
import { useFormatters } from '../../hooks/useFormatters';
import type { TrailNode } from '../../offline/trailNetwork';
import { createSearchIndex } from '../../utils/search';
import { sortByName } from '../../utils/sorting';
import { DistanceText } from '../common/DistanceText';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { StateView } from '../common/StateView';

interface JunctionPickerProps {
  nodes: TrailNode[];
  onSelect(nodeId: string): void;
}

/** A searchable list of junctions. The search covers all four languages. */
export function JunctionPicker({ nodes, onSelect }: JunctionPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { localize } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const sortedNodes = useMemo(
    () => sortByName(nodes, node => localize(node.name), language),
    [language, localize, nodes],
  );
  const searchIndex = useMemo(
    () =>
      createSearchIndex(
        nodes.map(({ id, name }) => ({ id, text: LANGUAGES.map(code => name[code]).join(' ') })),
      ),
    [nodes],
  );
  const matchingIds = new Set(searchIndex.search(searchText));
  const matches =
    searchText.trim() === '' ? sortedNodes : sortedNodes.filter(({ id }) => matchingIds.has(id));

  return (
    <>
      <SearchField label={t('trips.search')} value={searchText} onChange={setSearchText} />
      {matches.length === 0 ? (
        <StateView
          icon={SearchX}
          title={t('trips.noMatches')}
          action={{ label: t('trips.showAll'), onPress: () => setSearchText('') }}
        />
      ) : (
        <FlashList
          data={matches}
          keyExtractor={node => node.id}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <ListRow icon={Signpost} label={localize(item.name)} onPress={() => onSelect(item.id)}>
              <DistanceText target={item} />
            </ListRow>
          )}
        />
      )}
    </>
  );
}
