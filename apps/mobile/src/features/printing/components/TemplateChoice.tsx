import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Tappable, Text } from '@/components';
import { useText } from '@/providers/text';
import { layout, radius, space, useTheme } from '@/theme';
import { PAPER, TEMPLATE_STYLES } from '@bahi/core/printing';

import { Band, ruled } from './paper/Band';

import type { Template } from '@bahi/core/records';
import type { ReactNode } from 'react';

const LINE_LENGTHS: DimensionValue[] = ['55%', '40%', '60%', '45%'];

function Stroke({
  width,
  color,
  height = 2,
}: {
  width: DimensionValue;
  color: string;
  height?: number;
}): ReactNode {
  return <View style={{ width, height, borderRadius: height, backgroundColor: color }} />;
}

/** A bill in miniature, drawn from the template's own style. */
function Thumbnail({ template }: { template: Template }): ReactNode {
  const { masthead, band, stripe, centred } = TEMPLATE_STYLES[template];
  return (
    <Column gap="xs" style={styles.page}>
      <Column
        gap="xs"
        align={centred ? 'center' : 'flex-start'}
        style={[styles.masthead, { backgroundColor: masthead.ground }]}
      >
        <Stroke width="60%" height={5} color={masthead.ink} />
        <Stroke width="40%" color={masthead.ink} />
      </Column>
      <View>
        <Band template={template}>
          <Stroke width="30%" color={band.ink} />
        </Band>
        {LINE_LENGTHS.map((length, index) => (
          <Row
            key={index}
            gap="none"
            justify="space-between"
            style={[ruled(template), index % 2 === 1 && { backgroundColor: stripe }]}
          >
            <Stroke width={length} color={PAPER.faint} />
            <Stroke width="18%" color={PAPER.faint} />
          </Row>
        ))}
      </View>
      <View style={styles.total}>
        <Band template={template}>
          <Stroke width="100%" height={3} color={band.ink} />
        </Band>
      </View>
    </Column>
  );
}

interface TemplateChoiceProps {
  template: Template;
  chosen: boolean;
  onPress: () => unknown;
}

export function TemplateChoice({ template, chosen, onPress }: TemplateChoiceProps): ReactNode {
  const t = useText();
  const { colors } = useTheme();
  const name = t(`printing.templates.${template}`);
  return (
    <Tappable
      role="radio"
      aria-label={name}
      aria-checked={chosen}
      onPress={onPress}
      style={styles.choice}
    >
      <View style={[styles.frame, { borderColor: chosen ? colors.brand : colors.divider }]}>
        <Thumbnail template={template} />
      </View>
      <Row gap="xs" justify="center">
        {chosen && <Icon name="checkmark-circle" tone="brand" size={16} />}
        <Text
          variant="smallStrong"
          tone={chosen ? 'brand' : 'secondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={layout.shrink}
        >
          {name}
        </Text>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: { flex: 1, gap: space.xs },
  frame: { borderWidth: 3, borderRadius: radius.control, overflow: 'hidden' },
  page: { aspectRatio: 210 / 297, padding: 6, backgroundColor: PAPER.white },
  masthead: { padding: space.sm, borderRadius: space.xs },
  total: { width: '50%', alignSelf: 'flex-end' },
});
