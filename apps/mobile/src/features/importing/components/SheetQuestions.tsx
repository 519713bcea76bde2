import { Card, Chips } from '@/components';
import { useText } from '@/providers/text';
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
    <Card key={question}>
      <Chips
        label={t(`importing.questions.${question}`, { name })}
        options={CHOICES[question].map((value) => ({
          value,
          label: typeof value === 'number' ? formatPercent(value) : t(`importing.answers.${value}`),
        }))}
        value={sheet.answers[question]}
        onChange={(answer) => onChange(withAnswer(sheet, question, answer))}
      />
    </Card>
  ));
}
