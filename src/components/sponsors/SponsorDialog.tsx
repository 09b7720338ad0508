import { type SponsorFields, sponsorFieldsSchema } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { Sponsor, SponsorLogo } from '@/api/generated';
import { Notice, useToast } from '@/components/common';
import { FormDialog, SwitchField, TextField, useEditForm } from '@/components/forms';
import {
  type SponsorScope,
  useSaveSponsor,
  useUploadSponsorLogo,
} from '@/hooks/sponsors/useSponsors';

import { describeHoleIds, type HoleGroup } from './holeGroups';
import HolePicker from './HolePicker';
import LogoPicker from './LogoPicker';
import SponsorPreview from './SponsorPreview';

interface SponsorDialogProps {
  scope: SponsorScope;
  holeGroups: HoleGroup[];
  /** Undefined for a new sponsor. */
  sponsor?: Sponsor;
  sponsors: Sponsor[];
  onDismiss: () => void;
}

export default function SponsorDialog({
  scope,
  holeGroups,
  sponsor,
  sponsors,
  onDismiss,
}: SponsorDialogProps): ReactElement {
  const showToast = useToast();
  const save = useSaveSponsor(scope);
  const upload = useUploadSponsorLogo(scope.clubId);
  const [sponsorId] = useState(() => sponsor?.id ?? randomUUID());
  const [uploadedLogo, setUploadedLogo] = useState<SponsorLogo>();
  const logo = uploadedLogo ?? sponsor?.logo;
  const { control, handleSubmit, formState } = useEditForm<SponsorFields>({
    resolver: zodResolver(sponsorFieldsSchema),
    values: {
      name: sponsor?.name ?? '',
      logoId: sponsor?.logo.id ?? '',
      holeIds: sponsor?.holeIds ?? [],
      isOnLeaderboard: sponsor?.isOnLeaderboard ?? false,
    },
  });
  const logoId = useController({ control, name: 'logoId' });
  const { value: holeIds = [], onChange: setHoleIds } = useController({
    control,
    name: 'holeIds',
  }).field;
  const isOnLeaderboard = useWatch({ control, name: 'isOnLeaderboard' });

  function changeLogo(newLogo: SponsorLogo): void {
    setUploadedLogo(newLogo);
    logoId.field.onChange(newLogo.id);
  }

  function saveSponsor(body: SponsorFields): void {
    save.mutate(
      { sponsorId, body },
      {
        onSuccess: () => {
          showToast(`${body.name} saved`);
          onDismiss();
        },
      },
    );
  }

  return (
    <FormDialog
      title={sponsor ? 'Edit sponsor' : 'Add sponsor'}
      control={control}
      error={save.error}
      maxWidth={520}
      onDismiss={onDismiss}
      action={{
        label: 'Save',
        isBusy: save.isPending,
        isDisabled: upload.isPending,
        onPress: handleSubmit(saveSponsor),
      }}
    >
      {sponsor && !sponsors.some(({ id }) => id === sponsorId) && (
        <Notice tone="warning">A colleague has removed this sponsor. Saving adds it again.</Notice>
      )}
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!sponsor}
      />
      <LogoPicker
        upload={upload}
        hasLogo={logo !== undefined}
        onChange={changeLogo}
        errorMessage={logoId.fieldState.error?.message}
      />
      <SponsorPreview
        logo={logo}
        isOnLeaderboard={isOnLeaderboard}
        holeTitle={describeHoleIds(holeGroups, holeIds.slice(0, 1))}
      />
      <SwitchField control={control} name="isOnLeaderboard" label="Show on the leaderboard" />
      <HolePicker
        groups={holeGroups}
        otherSponsors={sponsors.filter(({ id }) => id !== sponsorId)}
        value={holeIds}
        onChange={setHoleIds}
        errorMessage={
          isOnLeaderboard || holeIds.length > 0 ? undefined : formState.errors.holeNumbers?.message
        }
      />
    </FormDialog>
  );
}
