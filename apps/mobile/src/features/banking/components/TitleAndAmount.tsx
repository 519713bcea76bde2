import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from '@/components';
import { layout, space, type Tone } from '@/theme';
import { formatRupees, type Paise } from '@bahi/core/money';

import type { ReactNode } from 'react';

interface TitleAndAmountProps extends Pick<TextProps, 'variant'> {
  title: string;
  amount: Paise | undefined;
  amountTone?: Tone;
}

/** The first line of an entry. Where the two do not fit, the amount drops under the title. */
export function TitleAndAmount({
  title,
  amount,
  amountTone,
  variant = 'smallStrong',
}: TitleAndAmountProps): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant={variant} style={layout.shrink}>
        {title}
      </Text>
      {amount !== undefined && (
        <Text variant={variant} tone={amountTone} align="right" style={styles.amount}>
          {formatRupees(amount)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  amount: { flexGrow: 1 },
});
