import type { ComponentType } from 'react';

export interface ViewfinderProps {
  torch: boolean;
  /** Called again and again for as long as a code is in view. */
  onCode: (code: string) => void;
  /** The camera could not be started. */
  onFail: () => void;
}

export interface BarcodeCamera {
  /** Resolves to whether the camera may be used, asking the person if the system still will. */
  askPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Fills its parent with what the camera sees. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface Haptics {
  tick(): void;
  /** Stronger than a tick, for something that needs a look at the screen. */
  buzz(): void;
}

export interface CounterServices {
  scanner: BarcodeCamera;
  haptics: Haptics;
  /** Has the system run the work now and then while the app is away. Call it once, at start-up. */
  runInBackground(work: () => Promise<void>): void;
}
