import type { ReactElement } from 'react';

import { EmptyView, LoadingView, Skeleton } from '@/components/common';
import { CodeField } from '@/components/forms';

import JoinDetails from './JoinDetails';
import type { JoinForm } from './useJoinForm';

interface JoinFieldsProps {
  form: JoinForm;
  shouldFocus: boolean;
}

export default function JoinFields({ form, shouldFocus }: JoinFieldsProps): ReactElement {
  const { control, preview, isLookingUp } = form;

  return (
    <>
      <CodeField
        control={control}
        name="code"
        label="Flight or event code"
        autoFocus={shouldFocus}
        enterKeyHint="search"
        onSubmitEditing={form.lookUpCode}
      />
      {preview && <JoinDetails form={form} preview={preview} />}
      {isLookingUp && (
        <LoadingView>
          <Skeleton height={104} radius="card" />
        </LoadingView>
      )}
      {!preview && !isLookingUp && (
        <EmptyView
          illustration="people"
          title="One card for the whole flight"
          message="Get the 6-character code from whoever started the flight, or from the event's organiser."
        />
      )}
    </>
  );
}
