import type { LatLng } from '@fairpace/domain';
import type { ReactElement } from 'react';

import { Button, Column, Icon, Row, Text, useActionRunner } from '@/components/common';
import { useCurrentUser } from '@/hooks/account/useSession';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useMarshallingStatus } from '@/hooks/duty/useMarshallingStatus';
import { useNearbyStaff } from '@/hooks/duty/useNearbyStaff';
import { useDispatchMarshal } from '@/hooks/messages/useInterventions';
import { useStaffScope } from '@/hooks/staff/useStaffScope';
import { joinDetails } from '@/utils';

interface NearestMarshalProps {
  /** The flight on whose record the dispatch goes. */
  flightId: string;
  position: LatLng | null;
}

export default function NearestMarshal({
  flightId,
  position,
}: NearestMarshalProps): ReactElement | null {
  const runAction = useActionRunner();
  const { id: ownId } = useCurrentUser();
  const { mutateAsync, isPending, isSuccess } = useDispatchMarshal(flightId);
  const [marshal] = useNearbyStaff(position);
  const isOwn = marshal?.userId === ownId;
  const status = useMarshallingStatus(useStaffScope().club.id);
  const isOnline = useIsOnline();
  // Who is on duty is then unknown, and a dispatch could not be sent.
  if (!status || !isOnline) return null;

  return (
    <Column gap="sm">
      <Text variant="overline" color="onSurfaceVariant">
        Nearest marshal
      </Text>
      <Row>
        <Icon name="golf-cart" />
        <Text>
          {marshal
            ? joinDetails(isOwn ? 'You' : marshal.name, marshal.distanceText)
            : 'Nobody is on duty'}
        </Text>
      </Row>
      {marshal && !isOwn && (
        <Button
          label={isSuccess ? 'Dispatched' : `Dispatch ${marshal.name}`}
          icon={isSuccess ? 'check' : 'golf-cart'}
          isBusy={isPending}
          isDisabled={isSuccess}
          onPress={() => runAction({ sendRequest: () => mutateAsync(marshal.userId) })}
        />
      )}
    </Column>
  );
}
