import { Button as MantineButton, FileButton, Group, Image, Input } from '@mantine/core';
import { type Control, useController } from 'react-hook-form';
import { IoTrashOutline } from 'react-icons/io5';

import { IconButton, showError } from '@/components';
import { useText } from '@/providers/text';
import { shrinkPicture } from '@/services/pictures';
import { type BusinessForm, type BusinessFormValues, NO_PICTURE } from '@bahi/core/business';

import type { ReactNode } from 'react';

interface PictureFieldProps {
  control: Control<BusinessFormValues, unknown, BusinessForm>;
  name: 'logo' | 'signature';
}

export function PictureField({ control, name }: PictureFieldProps): ReactNode {
  const t = useText();
  const { value, onChange } = useController({ control, name }).field;
  const label = t(`account.business.${name}`);

  async function take(file: File | null): Promise<void> {
    if (file) onChange({ key: null, dataUri: await shrinkPicture(file) });
  }

  return (
    <Input.Wrapper role="group" aria-label={label} label={label} labelElement="div">
      <Group gap="xs">
        {value.dataUri && (
          <Image
            src={value.dataUri}
            alt={label}
            h={36}
            w={72}
            fit="contain"
            bg="white"
            radius="sm"
          />
        )}
        <FileButton accept="image/png,image/jpeg" onChange={(file) => take(file).catch(showError)}>
          {(props) => (
            <MantineButton variant="default" {...props}>
              {t('common.choose')}
            </MantineButton>
          )}
        </FileButton>
        {(value.key ?? value.dataUri) && (
          <IconButton
            icon={IoTrashOutline}
            label={t('common.remove')}
            onClick={() => onChange(NO_PICTURE)}
          />
        )}
      </Group>
    </Input.Wrapper>
  );
}
