import { type ApiClient, unwrapResponse } from '@/src/api/client';
import type { ClipMetadata } from '@/src/types/library';
import type { OutboxMutation } from '@/src/types/outbox';

type Dimensions = Partial<Pick<ClipMetadata, 'width' | 'height'>>;

const PATHS = { tag: '/tags/{id}', clip: '/clips/{id}', collection: '/collections/{id}' } as const;

function omitUnknownDimensions<Payload extends Dimensions>({
  width,
  height,
  ...fields
}: Payload): Omit<Payload, keyof Dimensions> & { width?: number; height?: number } {
  return { ...fields, width: width ?? undefined, height: height ?? undefined };
}

/** Makes the REST call of one outbox entry. Every call is safe to repeat after a lost response. */
export async function sendMutation(
  api: ApiClient,
  mutation: OutboxMutation,
  syncEpoch: number | null,
): Promise<void> {
  const { entityType, entityId, operation, payload } = mutation;
  const params = { path: { id: entityId } };
  const createParams = { ...params, query: { syncEpoch: syncEpoch ?? undefined } };

  if (operation === 'delete') {
    unwrapResponse(await api.DELETE(PATHS[entityType], { params }));
  } else if (entityType === 'tag' && operation === 'create') {
    unwrapResponse(await api.PUT(PATHS.tag, { params: createParams, body: payload }));
  } else if (entityType === 'tag') {
    unwrapResponse(await api.PATCH(PATHS.tag, { params, body: payload }));
  } else if (entityType === 'clip' && operation === 'create') {
    unwrapResponse(
      await api.PUT(PATHS.clip, { params: createParams, body: omitUnknownDimensions(payload) }),
    );
  } else if (entityType === 'clip') {
    unwrapResponse(await api.PATCH(PATHS.clip, { params, body: omitUnknownDimensions(payload) }));
  } else if (operation === 'create') {
    unwrapResponse(await api.PUT(PATHS.collection, { params: createParams, body: payload }));
  } else {
    unwrapResponse(await api.PATCH(PATHS.collection, { params, body: payload }));
  }
}
