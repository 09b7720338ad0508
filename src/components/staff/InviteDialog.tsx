import { emailField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import type { InvitationRequest } from '@/api/generated';
import { useToast } from '@/components/common';
import { EmailField, FormDialog, SegmentedField } from '@/components/forms';
import { useSendInvitation } from '@/hooks/staff/useStaff';
import { ROLE_LABELS } from '@/utils/roles';

import { ROLE_FACTS, ROLES } from './roleFacts';

interface InviteDialogProps {
  clubId: string;
  onDismiss: () => void;
}

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));

const invitationSchema = z.object({ email: emailField, role: z.enum(ROLES) });

export default function InviteDialog({ clubId, onDismiss }: InviteDialogProps): ReactElement {
  const sendInvitation = useSendInvitation(clubId);
  const showToast = useToast();
  const { control, handleSubmit } = useForm<InvitationRequest>({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', role: 'marshal' },
  });
  const role = useWatch({ control, name: 'role' });

  const submitForm = handleSubmit((invitation) =>
    sendInvitation.mutate(invitation, {
      onSuccess: () => {
        onDismiss();
        showToast(`Invitation sent to ${invitation.email}`);
      },
    }),
  );

  return (
    <FormDialog
      title="Invite staff"
      description="We e-mail them a link. They do not need an account yet."
      control={control}
      error={sendInvitation.error}
      onDismiss={onDismiss}
      action={{ label: 'Send invitation', isBusy: sendInvitation.isPending, onPress: submitForm }}
    >
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        autoComplete="off"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <SegmentedField
        control={control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_FACTS[role].description}
      />
    </FormDialog>
  );
}
