import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import { Wordmark } from '@/components/brand';
import { Card, EmptyView, IconButton, QueryView, Row, Skeleton, Text } from '@/components/common';
import { Screen } from '@/components/layout';
import { useOptionalUser } from '@/hooks/account/useSession';
import { useTeeTimeOffer } from '@/hooks/bookings/useTeeTimes';
import { spacing } from '@/theme';

import AccountStartActions from './AccountStartActions';
import GuestStartActions from './GuestStartActions';
import OfferFields from './OfferFields';
import { useOfferForm } from './useOfferForm';

interface OfferStepProps {
  code: string;
  playerName: string | undefined;
  onSignIn: () => void;
  onChangeCode: () => void;
  onBack: () => void;
}

export default function OfferStep({
  code,
  playerName,
  onSignIn,
  onChangeCode,
  onBack,
}: OfferStepProps): ReactElement {
  const user = useOptionalUser();
  const hasAccount = user !== null && !user.isGuest;
  const query = useTeeTimeOffer(code);
  const offer = query.data;
  const form = useOfferForm(code, offer, playerName ?? (hasAccount ? user.displayName : undefined));
  const errorCode = getErrorCode(query.error);

  function renderContent(): ReactElement {
    if (offer)
      return (
        <OfferFields
          offer={offer}
          form={form}
          hasTeeChoice={hasAccount && user.handicap !== null}
        />
      );
    const isEvent = errorCode === 'account_required' && !hasAccount;
    return (
      <Card>
        {isEvent || errorCode === 'unknown_flight_code' ? (
          <EmptyView
            illustration={isEvent ? 'people' : 'search'}
            title={isEvent ? 'Sign in for this event' : `Code ${code} is not in use`}
            message={getErrorMessage(query.error)}
            action={
              isEvent
                ? { label: 'Go to sign-in', onPress: onSignIn }
                : { label: 'Enter another code', onPress: onChangeCode }
            }
          />
        ) : (
          <QueryView query={query} skeleton={<Skeleton height={96} radius="card" />}>
            {() => null}
          </QueryView>
        )}
      </Card>
    );
  }

  const hero = (
    <>
      <Row justify="space-between" style={styles.topRow}>
        <Wordmark size={30} isOnBrand />
        <IconButton icon="close" label="Close" variant="onBrand" onPress={onBack} />
      </Row>
      <Text variant="headlineLarge" color="onBrand" headingLevel={1}>
        {offer ? `Welcome to ${offer.clubName}` : 'Welcome'}
      </Text>
      <Text color="onBrandVariant">Free distances and scorecard for your round.</Text>
    </>
  );
  const actions = hasAccount ? (
    <AccountStartActions form={form} />
  ) : (
    <GuestStartActions form={form} onSignIn={onSignIn} />
  );

  return (
    <Screen hero={hero} actions={Boolean(offer?.teeTimes.length) && actions}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topRow: { marginRight: -spacing.md, marginVertical: spacing.md },
});
