import type { SendRequest } from './client';
import type * as Api from './types';

// A file of 10 MiB does not upload and import within the default timeout.
const UPLOAD_TIMEOUT_MS = 60_000;

/** Adds a link, and a job imports it. A URL that the circle has adds the kids to that feed. */
export function createFeed(
  send: SendRequest,
  { circleId, input }: { circleId: string; input: Api.CreateFeedInput },
): Promise<Api.FeedResult> {
  return send({ method: 'POST', url: `/circles/${circleId}/feeds`, data: input });
}

/** Imports a file before responding. The id of an uploaded feed updates that feed. */
export function uploadFeed(
  send: SendRequest,
  { circleId, input }: { circleId: string; input: Omit<Api.UploadFeedInput, 'file'> & { file: Blob } },
): Promise<Api.FeedResult> {
  const form = new FormData();
  form.append('id', input.id);
  form.append('color', input.color);
  for (const kidId of input.kidIds) form.append('kidIds', kidId);
  form.append('file', input.file);
  return send({
    method: 'POST',
    url: `/circles/${circleId}/feed-uploads`,
    data: form,
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

/** Changes the name, kids, color or link. A job imports a new link. */
export function updateFeed(
  send: SendRequest,
  { feedId, input }: { feedId: string; input: Api.UpdateFeedInput },
): Promise<void> {
  return send({ method: 'PATCH', url: `/feeds/${feedId}`, data: input });
}

/** Deletes the feed. */
export function deleteFeed(
  send: SendRequest,
  { feedId, keepEvents }: { feedId: string; keepEvents: boolean },
): Promise<void> {
  return send({ method: 'DELETE', url: `/feeds/${feedId}`, params: { keepEvents } });
}

/** Enqueues a new fetch. */
export function refreshFeed(send: SendRequest, { feedId }: { feedId: string }): Promise<void> {
  return send({ method: 'POST', url: `/feeds/${feedId}/refresh` });
}
