import { MAX_HANDICAP } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import type { Profile } from '@/api/generated';
import { NumberField, TextField } from '@/components/forms';

interface ProfileFieldsProps {
  /** Called for the return key in the last field. */
  onSubmit: () => void;
}

/** Name and handicap. Render it inside the form's `FormProvider`. */
export default function ProfileFields({ onSubmit }: ProfileFieldsProps): ReactElement {
  const { control, setFocus } = useFormContext<Profile>();

  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('handicap')}
      />
      <NumberField
        control={control}
        name="handicap"
        label="Handicap"
        hint={`0 to ${MAX_HANDICAP}. Leave it empty if you have none.`}
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
