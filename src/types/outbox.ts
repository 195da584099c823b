import type {
  ClipChanges,
  ClipDetails,
  ClipMetadata,
  Collection,
  CollectionChanges,
} from '@/src/types/library';

export type EntityType = 'tag' | 'clip' | 'collection';

export interface EntityReference {
  entityType: EntityType;
  entityId: string;
}

interface Mutation<Entity extends EntityType, Operation extends string, Payload> {
  entityType: Entity;
  entityId: string;
  operation: Operation;
  payload: Payload;
}

/** A local write that the server has not acknowledged. Each one is replayed as one REST call. */
export type OutboxMutation =
  | Mutation<'tag', 'create' | 'update', { name: string }>
  | Mutation<'clip', 'create', ClipMetadata & ClipDetails & { tagIds: string[] }>
  | Mutation<'clip', 'update', ClipChanges>
  | Mutation<'collection', 'create', Pick<Collection, 'name' | 'kind' | 'clipIds' | 'updatedAt'>>
  | Mutation<'collection', 'update', CollectionChanges>
  | Mutation<EntityType, 'delete', null>;

export type OutboxEntry = OutboxMutation & { sequence: number };
