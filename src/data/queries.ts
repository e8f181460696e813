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

export const MAX_STORED_PAGE_COUNT = 3;

/** PERSISTED for an infinite query. Only its first MAX_STORED_PAGE_COUNT pages are stored. */
export const PERSISTED_PAGES = { ...PERSISTED, meta: { ...PERSISTED.meta, isPaged: true } };
