import type { ApiSchemas } from '@okolo/common/api';

import { putJson } from '../../lib/apiClient';

export type Editor = ApiSchemas['Editor'];

type EditorChanges = Partial<Pick<Editor, 'displayName' | 'role' | 'isActive'>>;

export function updateEditor(editor: Editor, changes: EditorChanges): Promise<Editor> {
  const { id, displayName, role, isActive, revision } = editor;
  const input: ApiSchemas['EditorUpdateInput'] = {
    displayName,
    role,
    isActive,
    revision,
    ...changes,
  };
  return putJson<Editor>(`/editors/${id}`, input);
}
