import { calculateDistanceMeters, type Hole, type LatLng } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, useLayoutWidth } from '@/components/common';
import FieldMessage from '@/components/forms/inputs/FieldMessage';
import PositionButton from '@/components/location/PositionButton';
import GreenMap from '@/components/map/GreenMap';
import { useDistanceUnit } from '@/hooks/account/usePreferences';
import { formatDistance } from '@/utils';

interface TemporaryGreenPickerProps {
  hole: Hole;
  value: LatLng | null;
  onChange: (greenCentre: LatLng) => void;
  errorMessage?: string;
}

const MAP_HEIGHT = 240;
const APPROACH_SPAN_METERS = 120;

export default function TemporaryGreenPicker({
  hole,
  value,
  onChange,
  errorMessage,
}: TemporaryGreenPickerProps): ReactElement {
  const unit = useDistanceUnit();
  const { width, onLayout } = useLayoutWidth();
  const distanceText =
    value && formatDistance(calculateDistanceMeters(value, hole.greenCentre), unit);

  return (
    <Column gap="xs">
      <View onLayout={onLayout}>
        <GreenMap
          hole={hole}
          flag={value}
          width={width}
          height={MAP_HEIGHT}
          minSpanMeters={APPROACH_SPAN_METERS}
          onPress={onChange}
        />
      </View>
      <FieldMessage
        errorMessage={errorMessage}
        hint={`Choose the middle of the temporary green.${distanceText ? ` It is ${distanceText} from the usual one.` : ''}`}
      />
      <PositionButton variant="tonal" onPosition={onChange} />
    </Column>
  );
}
