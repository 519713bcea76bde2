import { router } from 'expo-router';

import { Loaded, Menu, MenuRow, Row, Screen, Section, Select } from '@/components';
import { useText } from '@/providers/text';
import { TEMPLATES } from '@bahi/core/records';
import { LANGUAGE_OPTIONS } from '@bahi/i18n';

import { BillPaper } from '../components/paper/BillPaper';
import { TemplateChoice } from '../components/TemplateChoice';
import { useSampleBill, useUpdatePrintSetup } from '../hooks/useBillDesign';

import type { ReactNode } from 'react';

export function TemplatesScreen(): ReactNode {
  const t = useText();
  const sample = useSampleBill();
  const update = useUpdatePrintSetup();

  return (
    <Screen title={t('printing.templates.title')}>
      <Loaded query={sample}>
        {(model) => (
          <>
            <Row role="radiogroup" gap="sm" align="flex-start" style={{ maxWidth: 480 }}>
              {TEMPLATES.map((template) => (
                <TemplateChoice
                  key={template}
                  template={template}
                  chosen={template === model.template}
                  onPress={() => update({ template })}
                />
              ))}
            </Row>
            <Select<string>
              label={t('printing.templates.language')}
              hint={t('printing.templates.languageHint')}
              options={LANGUAGE_OPTIONS}
              value={model.language}
              onChange={(language) => update({ language })}
            />
            <Menu>
              <MenuRow
                icon="storefront-outline"
                label={t('printing.templates.shopDetails')}
                onPress={() => router.push('/edit-business')}
              />
            </Menu>
            <Section title={t('printing.templates.sample')}>
              <BillPaper model={model} />
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
