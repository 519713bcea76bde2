import { Card, Chip, Row, Text } from '@/components';
import { useText } from '@/providers/text';
import { space } from '@/theme';
import { type Asked, CHOICES, type Sheet, withAnswer } from '@bahi/core/importing';
import { formatPercent } from '@bahi/core/money';

import type { ReactNode } from 'react';

interface SheetQuestionsProps {
  sheet: Sheet;
  questions: Asked[];
  onChange: (sheet: Sheet) => void;
}

export function SheetQuestions({ sheet, questions, onChange }: SheetQuestionsProps): ReactNode {
  const t = useText();
  return questions.map(({ question, name }) => (
    <Card key={question} style={{ gap: space.xs, paddingVertical: space.md }}>
      <Text variant="strong">{t(`importing.questions.${question}`, { name })}</Text>
      <Row gap="sm" wrap style={{ rowGap: 0 }}>
        {CHOICES[question].map((answer) => (
          <Chip
            key={answer}
            label={
              typeof answer === 'number' ? formatPercent(answer) : t(`importing.answers.${answer}`)
            }
            selected={answer === sheet.answers[question]}
            onPress={() => onChange(withAnswer(sheet, question, answer))}
          />
        ))}
      </Row>
    </Card>
  ));
}
