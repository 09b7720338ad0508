import type { LatLng } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Button, Menu, type MenuItem, useActionRunner } from '@/components/common';
import { useCurrentUser } from '@/hooks/account/useSession';
import { useNearbyStaff } from '@/hooks/duty/useNearbyStaff';
import { useDispatchMarshal } from '@/hooks/messages/useInterventions';

interface DispatchButtonProps {
  flightId: string;
  position: LatLng | null;
  isDispatched: boolean;
  style?: StyleProp<ViewStyle>;
  buttonStyle?: StyleProp<ViewStyle>;
}

/** With colleagues on duty, it asks who is to go. */
export default function DispatchButton({
  flightId,
  position,
  isDispatched,
  style,
  buttonStyle,
}: DispatchButtonProps): ReactElement {
  const runAction = useActionRunner();
  const { id: ownId } = useCurrentUser();
  const { mutateAsync, isPending } = useDispatchMarshal(flightId);
  const colleagues = useNearbyStaff(position).filter(({ userId }) => userId !== ownId);

  function dispatchMarshal(marshalId?: string, successMessage?: string): void {
    runAction({ sendRequest: () => mutateAsync(marshalId), successMessage });
  }

  const items: MenuItem[] = [
    ...colleagues.map(({ userId, name, distanceText }): MenuItem => ({
      label: name,
      description: distanceText ? `${distanceText} away` : 'On duty',
      icon: 'golf-cart',
      onPress: () => dispatchMarshal(userId, `${name} gets an alert`),
    })),
    {
      label: 'Only mark as dispatched',
      description: 'Nobody gets an alert',
      icon: 'check',
      onPress: () => dispatchMarshal(),
    },
  ];

  return (
    <View style={style}>
      <Menu
        label="Who is to go?"
        items={items}
        renderAnchor={(openMenu) => (
          <Button
            label={isDispatched ? 'Dispatched' : 'Dispatch'}
            variant="tonal"
            isBusy={isPending}
            onPress={colleagues.length > 0 ? openMenu : () => dispatchMarshal()}
            style={buttonStyle}
          />
        )}
      />
    </View>
  );
}
