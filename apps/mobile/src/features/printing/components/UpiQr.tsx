import { lazy, type ReactNode, Suspense } from 'react';
import { View } from 'react-native';

import { useText } from '@/providers/text';
import { layout, lightColors, space } from '@/theme';

const QrCode = lazy(() => import('react-native-qrcode-svg'));

/** Scanners need a blank border around the code. */
const CODE_SHARE = 0.84;

interface UpiQrProps {
  /** From `upiLink`. */
  link: string;
  size?: number;
}

/** Dark on white in both themes, since not every payment app reads a code the other way round. */
export function UpiQr({ link, size = 200 }: UpiQrProps): ReactNode {
  const t = useText();
  const tile = {
    width: size,
    height: size,
    borderRadius: space.sm,
    backgroundColor: lightColors.card,
  };
  return (
    <View accessible role="img" aria-label={t('printing.upiQr')} style={[layout.centre, tile]}>
      <Suspense>
        <QrCode value={link} size={size * CODE_SHARE} />
      </Suspense>
    </View>
  );
}
