import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common';

interface CopyButtonProps {
  label: string;
  text: string;
}

export default function CopyButton({ label, text }: CopyButtonProps): ReactElement {
  const [isCopied, setIsCopied] = useState(false);

  return (
    <Button
      variant="tonal"
      icon={isCopied ? 'check' : 'content-copy'}
      label={isCopied ? 'Copied' : label}
      onPress={async () => setIsCopied(await setStringAsync(text))}
    />
  );
}
