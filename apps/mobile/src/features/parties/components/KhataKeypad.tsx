import { Row } from '@/components';

import { AmountKeys } from './AmountKeys';
import { GaveOrGotButton } from './GaveOrGotButton';
import { KeyedAmount } from './KeyedAmount';
import { useKhataLine } from '../hooks/useKhataLine';

import type { Standing } from '@bahi/core/parties';
import type { ReactNode } from 'react';

const DIRECTIONS = ['gave', 'got'] as const;

interface KhataKeypadProps {
  standing: Standing;
  /** Leaves only the two buttons, and either brings back the rest. A begun entry stays in sight. */
  folded: boolean;
  onUnfold: () => void;
}

export function KhataKeypad({ standing, folded, onUnfold }: KhataKeypadProps): ReactNode {
  const { line, change, save } = useKhataLine(standing.party);
  const showsKeys = !folded || line.amount !== '';

  function keyIn(amount: string): void {
    onUnfold();
    change({ amount });
  }

  return (
    <>
      {showsKeys && <KeyedAmount line={line} due={standing.due} onChange={change} />}
      {showsKeys && <AmountKeys amount={line.amount} onChange={keyIn} />}
      <Row gap="sm" align="stretch">
        {DIRECTIONS.map((direction) => (
          <GaveOrGotButton
            key={direction}
            direction={direction}
            handed={line[direction]}
            onHanded={(handed) => change({ [direction]: handed })}
            onPress={showsKeys ? () => save(direction) : onUnfold}
          />
        ))}
      </Row>
    </>
  );
}
