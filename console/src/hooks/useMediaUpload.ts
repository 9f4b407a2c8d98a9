import type { ApiSchemas } from '@okolo/common/api';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { postForm } from '../lib/apiClient';

const UPLOAD_MUTATION_KEY = ['upload'];

export interface Upload {
  id: number;
  fileName: string;
  fraction: number;
  error?: unknown;
}

let nextUploadId = 0;

export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}

/** Uploads files one at a time, so that they keep their order. Failed ones stay in `uploads`. */
export function useMediaUpload(kind: ApiSchemas['Media']['kind']) {
  const [uploads, setUploads] = useState<Upload[]>([]);
  const { mutateAsync } = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    scope: { id: 'upload' },
    mutationFn: ({ id, file }: { id: number; file: File }) =>
      postForm<ApiSchemas['Media']>(`/media?kind=${kind}`, { file }, fraction =>
        updateUpload(id, { fraction }),
      ),
  });

  function updateUpload(id: number, changes: Partial<Upload>): void {
    setUploads(current =>
      current.map(upload => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(id: number): void {
    setUploads(current => current.filter(upload => upload.id !== id));
  }

  function uploadFile(file: File, onUploaded: (media: ApiSchemas['Media']) => void): void {
    const id = nextUploadId++;
    setUploads(current => [...current, { id, fileName: file.name, fraction: 0 }]);
    mutateAsync({ id, file }).then(
      media => {
        onUploaded(media);
        removeUpload(id);
      },
      (error: unknown) => updateUpload(id, { error }),
    );
  }

  return { uploads, uploadFile, removeUpload };
}
