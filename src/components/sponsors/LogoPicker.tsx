import { BYTES_PER_MEGABYTE, MAX_LOGO_BYTES } from '@fairpace/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { SponsorLogo } from '@/api/generated';
import { Button } from '@/components/common';
import FieldMessage from '@/components/forms/inputs/FieldMessage';
import { useServices } from '@/hooks/common/useServices';
import type { useUploadSponsorLogo } from '@/hooks/sponsors/useSponsors';

interface LogoPickerProps {
  upload: ReturnType<typeof useUploadSponsorLogo>;
  hasLogo: boolean;
  onChange: (logo: SponsorLogo) => void;
  errorMessage?: string;
}

const LOGO_MIME_TYPES = ['image/png', 'image/jpeg', 'image/webp', 'image/svg+xml'];
const SIZE_LIMIT_LABEL = `${MAX_LOGO_BYTES / BYTES_PER_MEGABYTE} MB`;

export default function LogoPicker({
  upload,
  hasLogo,
  onChange,
  errorMessage,
}: LogoPickerProps): ReactElement {
  const { files } = useServices();
  const [uploadErrorMessage, setUploadErrorMessage] = useState<string>();

  async function pickLogo(): Promise<void> {
    const file = await files.pickFile(LOGO_MIME_TYPES);
    if (!file) return;
    if (file.sizeBytes > MAX_LOGO_BYTES) {
      setUploadErrorMessage(`That file is too large. The limit is ${SIZE_LIMIT_LABEL}.`);
      return;
    }
    setUploadErrorMessage(undefined);
    upload.mutate(file, {
      onSuccess: onChange,
      onError: (error) => setUploadErrorMessage(getErrorMessage(error)),
    });
  }

  return (
    <View>
      <Button
        variant="tonal"
        icon="image-outline"
        label={hasLogo ? 'Replace logo' : 'Upload logo'}
        isBusy={upload.isPending}
        onPress={pickLogo}
      />
      <FieldMessage
        errorMessage={uploadErrorMessage ?? errorMessage}
        hint={`PNG, JPEG, WebP or SVG, up to ${SIZE_LIMIT_LABEL}.`}
      />
    </View>
  );
}
