import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Button, Icon, Labelled, Tappable } from '@/components';
import { useServices } from '@/providers/services';
import { useText } from '@/providers/text';
import { layout, lightColors, radius, space, useTheme } from '@/theme';
import { NO_PICTURE, type Picture } from '@bahi/core/business';

import type { ReactNode } from 'react';

interface PictureInputProps {
  label: string;
  value: Picture;
  onChange: (picture: Picture) => void;
}

export function PictureInput({ label, value, onChange }: PictureInputProps): ReactNode {
  const t = useText();
  const services = useServices();
  const { colors } = useTheme();
  // A picture is shown on white, as it will be printed.
  const ground = value.dataUri ? lightColors.card : colors.card;

  async function pick(): Promise<void> {
    const dataUri = await services.pickPicture();
    if (dataUri) onChange({ key: null, dataUri });
  }

  return (
    <Labelled label={label}>
      <Tappable
        aria-label={label}
        onPress={pick}
        style={[
          styles.frame,
          layout.centre,
          { borderColor: colors.border, backgroundColor: ground },
        ]}
      >
        {value.dataUri ? (
          <Image source={{ uri: value.dataUri }} contentFit="contain" style={styles.picture} />
        ) : (
          <Icon name="image-outline" tone="brand" size={28} />
        )}
      </Tappable>
      {value.dataUri !== null && (
        <Button variant="plain" label={t('common.remove')} onPress={() => onChange(NO_PICTURE)} />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 88,
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  picture: { width: '100%', height: '100%' },
});
