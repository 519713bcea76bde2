import { ActionIcon, Text } from '@mantine/core';
import { type ComponentProps, type PropsWithChildren, type ReactNode, useState } from 'react';

import { usePress } from '@/components';
import { i18n } from '@/providers/text';
import {
  type BillLine,
  lineFormSchema,
  lineFormValues,
  type LineRules,
} from '@bahi/core/documents';
import { describeCode } from '@bahi/i18n';

import classes from './Lines.module.css';

import type { IconType } from 'react-icons';

interface FigureBoxProps extends Pick<ComponentProps<'input'>, 'id' | 'autoFocus'> {
  line: BillLine;
  name: 'qty' | 'rate' | 'discount';
  label: string;
  rules?: LineRules;
  onEntered: (line: BillLine) => void;
  /** Lets the box be left blank or at zero. */
  onNothing?: () => void;
}

/** One figure of a line, checked by the line's form when the focus leaves it. */
export function FigureBox({
  line,
  name,
  label,
  rules,
  onEntered,
  onNothing,
  ...input
}: FigureBoxProps): ReactNode {
  const [typed, setTyped] = useState<{ text: string; problem?: string }>();
  const saved = lineFormValues(line)[name];

  function enter(): void {
    setTyped(undefined);
    if (!typed || typed.text === saved) return;
    if (onNothing && Number(typed.text) === 0) return onNothing();

    const entered = lineFormSchema(line, rules).safeParse({
      ...lineFormValues(line),
      [name]: typed.text,
    });
    if (entered.success) onEntered({ ...entered.data, key: line.key });
    else setTyped({ ...typed, problem: entered.error.issues[0]?.message });
  }

  return (
    <>
      <input
        {...input}
        data-stop
        className={classes.box}
        name={name}
        inputMode="decimal"
        autoComplete="off"
        aria-label={`${label}: ${line.name}`}
        aria-invalid={typed?.problem !== undefined}
        value={typed?.text ?? saved}
        onChange={({ target }) => setTyped({ text: target.value })}
        onKeyDown={({ key }) => key === 'Escape' && setTyped(undefined)}
        onFocus={({ target }) => target.select()}
        onBlur={enter}
      />
      {typed?.problem && (
        <div role="alert" className={classes.error}>
          {describeCode(i18n, typed.problem)}
        </div>
      )}
    </>
  );
}

export function NameCell({ name, children }: PropsWithChildren<{ name: string }>): ReactNode {
  return (
    <td>
      <Text inherit fw={600} lh={1.3}>
        {name}
      </Text>
      {children}
    </td>
  );
}

export function Remark({
  tone,
  children,
}: PropsWithChildren<{ tone?: 'bad' | 'warning' }>): ReactNode {
  return (
    <div className={classes.remark} data-tone={tone}>
      {children}
    </div>
  );
}

/** For the mouse. Tab passes it by, since the keyboard has a shortcut for the same thing. */
export function RowButton({
  label,
  icon: Icon,
  onClick,
}: {
  label: string;
  icon: IconType;
  onClick: () => unknown;
}): ReactNode {
  const { press } = usePress(onClick);
  return (
    <ActionIcon
      variant="subtle"
      color="neutral"
      radius={8}
      tabIndex={-1}
      title={label}
      aria-label={label}
      style={{ verticalAlign: 'middle' }}
      onClick={press}
    >
      <Icon size={18} aria-hidden />
    </ActionIcon>
  );
}
