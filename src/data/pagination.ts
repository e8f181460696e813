import type { InfiniteData, UseInfiniteQueryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

export interface Page<Item> {
  items: Item[];
  nextCursor: null | string;
}

export type PagedQueryDefinition<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  Item[],
  readonly unknown[],
  null | string
>;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** An infinite query over an `{items, nextCursor}` route. Its data is the items loaded so far. */
export function definePagedQuery<Item>(
  client: AxiosInstance,
  keyPrefix: string[],
  path: string,
  params: object = {},
): PagedQueryDefinition<Item> {
  return {
    getNextPageParam: (page) => page.nextCursor,
    initialPageParam: null,
    queryFn: async ({ pageParam }) =>
      (await client.get(path, { params: { ...params, cursor: pageParam } })).data,
    queryKey: [...keyPrefix, params],
    select: flattenPages,
  };
}
