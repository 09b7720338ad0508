import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { createQueryClient } from '@/api/queryClient';
import { createQueryPersistOptions } from '@/api/queryPersistence';

interface QueryProviderProps {
  userId: string | null;
  children: ReactNode;
}

/** A query cache belongs to one user, so render this with `key={userId}`. */
export default function QueryProvider({ userId, children }: QueryProviderProps): ReactElement {
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => createQueryPersistOptions(userId));
  // Deferred until the persister has unsubscribed, or it would store the emptied cache.
  useEffect(() => () => queueMicrotask(() => client.clear()), [client]);

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
