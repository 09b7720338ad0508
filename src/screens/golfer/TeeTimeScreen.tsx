import { codeField } from '@fairpace/domain';
import type { ReactElement } from 'react';

import CodeStep from '@/components/teeTimes/CodeStep';
import OfferStep from '@/components/teeTimes/OfferStep';
import { useOptionalUser } from '@/hooks/account/useSession';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';
import { deferJoinCode } from '@/hooks/navigation/useLinks';
import type { RootScreenProps } from '@/navigation/types';

/** Starts a round from the code of a poster, a booking or a flight, with or without an account. */
export default function TeeTimeScreen({
  route,
  navigation,
}: RootScreenProps<'TeeTime' | 'StartRound'>): ReactElement {
  const closeScreen = useCloseScreen();
  const isSignedOut = useOptionalUser() === null;
  const { data: code } = codeField.safeParse(route.params?.code);
  if (!code)
    return <CodeStep onSubmit={(code) => navigation.setParams({ code })} onBack={closeScreen} />;

  function openSignIn(): void {
    if (isSignedOut) deferJoinCode(code);
    navigation.navigate('SignIn', { declinedCode: code }, { pop: true });
  }

  return (
    <OfferStep
      code={code}
      playerName={
        route.params && 'playerName' in route.params ? route.params.playerName : undefined
      }
      onSignIn={openSignIn}
      onChangeCode={() => navigation.setParams({ code: undefined })}
      onBack={closeScreen}
    />
  );
}
