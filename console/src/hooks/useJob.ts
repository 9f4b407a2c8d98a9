import type { ApiSchemas } from '@okolo/common/api';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { io } from 'socket.io-client';

import { API_URL, getJson } from '../lib/apiClient';

export type Job = ApiSchemas['Job'];

// Polling covers a socket that cannot connect, and events that are lost while Redis is down.
const POLL_INTERVAL_MS = 5_000;

export function isJobActive(job: Job | null | undefined): boolean {
  return job?.status === 'queued' || job?.status === 'running';
}

/** Writes the server's job events into the query cache. The layout mounts it once. */
export function useJobSocket(token: string): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    const socket = io(API_URL, { transports: ['websocket'], auth: { token } });
    // Events sent while disconnected are lost, so every connection reloads the jobs.
    socket.on('connect', () => void queryClient.invalidateQueries({ queryKey: ['jobs'] }));
    const pollTimer = setInterval(() => {
      if (socket.disconnected) {
        void queryClient.invalidateQueries({ queryKey: ['jobs'] }, { cancelRefetch: false });
      }
    }, POLL_INTERVAL_MS);
    socket.on('job', (job: Job) => {
      queryClient.setQueryData(['jobs', job.id], job);
      queryClient.setQueryData<Job | null>(['jobs', 'latest', job.kind], latestJob =>
        latestJob && Date.parse(latestJob.createdAt) > Date.parse(job.createdAt) ? latestJob : job,
      );
    });
    return () => {
      clearInterval(pollTimer);
      socket.disconnect();
    };
  }, [queryClient, token]);
}

/** A finished job has changed data on the server, so all other queries are refreshed. */
function useRefreshAfterJob(job: Job | null | undefined): void {
  const queryClient = useQueryClient();
  const finishedAt = job?.finishedAt;

  useEffect(() => {
    if (finishedAt) {
      void queryClient.invalidateQueries({ predicate: query => query.queryKey[0] !== 'jobs' });
    }
  }, [queryClient, finishedAt]);
}

export function useJob(jobId: string | null | undefined) {
  const jobQuery = useQuery({
    queryKey: ['jobs', jobId],
    queryFn: jobId ? () => getJson<Job>(`/jobs/${jobId}`) : skipToken,
    refetchInterval: query => isJobActive(query.state.data) && POLL_INTERVAL_MS,
  });
  useRefreshAfterJob(jobQuery.data);
  return jobQuery;
}

/** Follows the newest job of `kind`, whoever started it. `data` is null when none has run. */
export function useLatestJob(kind: Job['kind']) {
  const jobQuery = useQuery({
    queryKey: ['jobs', 'latest', kind],
    queryFn: async (): Promise<Job | null> => (await getJson<Job[]>('/jobs', { kind }))[0] ?? null,
    refetchInterval: query => isJobActive(query.state.data) && POLL_INTERVAL_MS,
  });
  useRefreshAfterJob(jobQuery.data);
  return jobQuery;
}
