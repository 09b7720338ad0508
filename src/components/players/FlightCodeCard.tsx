import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Flight } from '@/api/generated';
import { Button, Card, Column, Dialog, IconButton, Row, Text } from '@/components/common';
import QrCode from '@/components/common/QrCode';
import { useJoinUrl } from '@/hooks/flights/useJoinUrl';
import { useAppTheme } from '@/theme';

import JoinCode from './JoinCode';
import { useFlightInvitation } from './useFlightInvitation';

interface FlightCodeCardProps {
  flight: Pick<Flight, 'code' | 'courseName'>;
}

export default function FlightCodeCard({ flight }: FlightCodeCardProps): ReactElement {
  const raisedStyle = { backgroundColor: useAppTheme().colors.brandRaised };
  const { shareCode, copyCode } = useFlightInvitation();
  const getJoinUrl = useJoinUrl();
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);
  const { code } = flight;

  return (
    <Card color="brand">
      <Column>
        <JoinCode label="Flight code" code={code} />
        <Text color="onBrandVariant" align="center">
          Your partners enter it under Start round.
        </Text>
      </Column>
      <Row>
        <Button
          variant="accent"
          icon="share-variant"
          label="Share code"
          onPress={() => shareCode(flight)}
          style={styles.share}
        />
        <IconButton
          variant="onBrand"
          icon="content-copy"
          label="Copy code"
          onPress={() => copyCode(code)}
          style={raisedStyle}
        />
        <IconButton
          variant="onBrand"
          icon="qrcode"
          label="Show QR code"
          onPress={() => setIsQrCodeOpen(true)}
          style={raisedStyle}
        />
      </Row>
      {isQrCodeOpen && (
        <Dialog
          title="Scan to join"
          description="Your partners can scan this with their phone's camera."
          onDismiss={() => setIsQrCodeOpen(false)}
        >
          <Column align="center">
            <QrCode value={getJoinUrl(code)} label={`QR code of flight ${code}`} size={208} />
          </Column>
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  share: { flex: 1 },
});
