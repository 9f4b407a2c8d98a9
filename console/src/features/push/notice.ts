import type { ApiSchemas } from '@okolo/common/api';

export type PushNotice = ApiSchemas['PushNotice'];
export type NoticeDraft = Pick<PushNotice, 'title' | 'body' | 'targetType' | 'targetId'>;
export type TargetType = PushNotice['targetType'];
