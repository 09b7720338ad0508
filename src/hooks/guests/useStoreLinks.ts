import { useQuery } from '@tanstack/react-query';

import type { StoreLinks } from '@/api/generated';
import { getStoreLinksOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useStoreLinks(): StoreLinks | undefined {
  return useQuery(getStoreLinksOptions()).data;
}
