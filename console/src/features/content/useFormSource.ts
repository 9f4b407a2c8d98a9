import { useState } from 'react';
import { NavigationType, useNavigationType, useParams } from 'react-router';

/**
 * The id that a form's initial values are loaded from, and the number of reloads so far.
 * The redirect to a newly created item changes neither, so the form stays mounted with its edits.
 */
export function useFormSource() {
  const { itemId } = useParams();
  const isRedirect = useNavigationType() === NavigationType.Replace;
  const [previousItemId, setPreviousItemId] = useState(itemId);
  const [source, setSource] = useState({ sourceId: itemId, reloadCount: 0 });
  const reloadItem = () => setSource({ sourceId: itemId, reloadCount: source.reloadCount + 1 });

  if (itemId !== previousItemId) {
    setPreviousItemId(itemId);
    if (!isRedirect) {
      reloadItem();
    }
  }

  return { ...source, reloadItem };
}
