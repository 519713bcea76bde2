import Svg, { Path } from 'react-native-svg';

import { type Modules, modulesAcross, modulesPath } from '@bahi/core/printing';

import type { ReactNode } from 'react';

interface CodeProps {
  modules: Modules;
  width: number;
  height: number;
}

/** A barcode or QR code, from the very modules that get printed. */
export function Code({ modules, width, height }: CodeProps): ReactNode {
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${modulesAcross(modules)} ${modules.length}`}
      preserveAspectRatio="none"
      style={{ alignSelf: 'center' }}
    >
      <Path d={modulesPath(modules)} />
    </Svg>
  );
}
