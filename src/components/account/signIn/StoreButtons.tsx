import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button, Card } from '@/components/common';
import { useStoreLinks } from '@/hooks/guests/useStoreLinks';

/** Renders nothing while the operator has set no store's address. */
export default function StoreButtons(): ReactElement | null {
  const { appStoreUrl, playStoreUrl } = useStoreLinks() ?? {};
  const stores = [
    { label: 'Get it on the App Store', url: appStoreUrl },
    { label: 'Get it on Google Play', url: playStoreUrl },
  ].flatMap(({ label, url }) => (url ? [{ label, url }] : []));
  if (stores.length === 0) return null;

  return (
    <Card title="No app yet?" subtitle="It is free. Install it, then scan the code again.">
      {stores.map(({ label, url }) => (
        <Button
          key={label}
          variant="outlined"
          icon="download"
          label={label}
          onPress={() => Linking.openURL(url)}
        />
      ))}
    </Card>
  );
}
