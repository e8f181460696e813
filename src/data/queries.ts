import type { UseQueryOptions } from '@tanstack/react-query';

/**
 * A query's key starts with a push topic where one applies: a push refetches every active query
 * whose key starts with its topic.
 */
export type QueryDefinition<Data> = Omit<UseQueryOptions<Data>, 'queryFn'> & {
  queryFn: () => Promise<Data>;
};

/** Spread into a query whose data must be readable offline after a restart. */
export const PERSISTED = { gcTime: Infinity, meta: { isPersisted: true } };
