import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row, Tappable, Text } from '@/components';
import { layout, radius, space, useTheme } from '@/theme';
import { LANGUAGE_CODES, LANGUAGES } from '@bahi/i18n';

import { useLanguage } from '../hooks/useLanguage';

import type { ReactNode } from 'react';

/** Every language in its own script. A tap changes the screen at once. */
export function LanguageGrid(): ReactNode {
  const { colors } = useTheme();
  const [language, setLanguage] = useLanguage();
  // Three to a row keeps all twelve in sight on a small phone. Enlarged text gets fewer.
  const flexBasis = `${30 * useWindowDimensions().fontScale}%` as const;

  return (
    <Row role="radiogroup" wrap gap="sm" align="stretch">
      {LANGUAGE_CODES.map((code) => {
        const chosen = code === language;
        const look = {
          flexBasis,
          backgroundColor: chosen ? colors.tint.brand : colors.card,
          borderColor: chosen ? colors.brand : colors.border,
        };
        return (
          <Tappable
            key={code}
            role="radio"
            aria-checked={chosen}
            accessibilityLanguage={code}
            onPress={() => setLanguage(code)}
            style={[styles.tile, layout.centre, look]}
          >
            <Text variant="strong" tone={chosen ? 'brand' : 'text'}>
              {LANGUAGES[code].name}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 56,
    padding: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
