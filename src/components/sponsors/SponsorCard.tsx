import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Sponsor } from '@/api/generated';
import { Card, IconButton, ListRow, useActionRunner } from '@/components/common';
import { type SponsorScope, useDeleteSponsor, useSaveSponsor } from '@/hooks/sponsors/useSponsors';
import { useAppTheme } from '@/theme';
import { joinDetails } from '@/utils';

import { describeHoleIds, type HoleGroup } from './holeGroups';
import SponsorLogo from './SponsorLogo';

interface SponsorCardProps {
  scope: SponsorScope;
  sponsor: Sponsor;
  holeGroups: HoleGroup[];
  isReadOnly: boolean;
  onEdit: () => void;
}

export default function SponsorCard({
  scope,
  sponsor,
  holeGroups,
  isReadOnly,
  onEdit,
}: SponsorCardProps): ReactElement {
  const { colors } = useAppTheme();
  const runAction = useActionRunner();
  const deletion = useDeleteSponsor(scope);
  const save = useSaveSponsor(scope);
  const { id, name, logo, holeIds, isOnLeaderboard } = sponsor;

  function restoreSponsor(): void {
    const body = { name, logoId: logo.id, holeIds, isOnLeaderboard };
    runAction({
      sendRequest: () => save.mutateAsync({ sponsorId: id, body }),
      successMessage: `${name} is back`,
    });
  }

  function removeSponsor(): void {
    runAction({
      confirmation: {
        title: `Remove ${name}?`,
        message: 'Golfers will no longer see this logo.',
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      sendRequest: () => deletion.mutateAsync(id),
      successMessage: `${name} removed`,
      successAction: { label: 'Undo', onPress: restoreSponsor },
    });
  }

  return (
    <Card isFlush style={styles.card}>
      <View style={[styles.logo, { backgroundColor: colors.brand }]}>
        <SponsorLogo sponsor={sponsor} height={56} isOnBrand />
      </View>
      <ListRow
        title={name}
        subtitle={
          joinDetails(
            isOnLeaderboard && 'Leaderboard',
            holeIds.length > 0 && describeHoleIds(holeGroups, holeIds),
          ) || 'Not shown. Choose a hole.'
        }
        actions={
          !isReadOnly && (
            <>
              <IconButton icon="pencil-outline" label={`Edit ${name}`} onPress={onEdit} />
              <IconButton
                icon="trash-can-outline"
                label={`Remove ${name}`}
                isBusy={deletion.isPending}
                onPress={removeSponsor}
              />
            </>
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  logo: { height: 112, alignItems: 'center', justifyContent: 'center' },
});
