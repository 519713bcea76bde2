import type { AccountServices } from './account/types';
import type { AlertServices } from './alert/types';
import type { ContactServices } from './contact/types';
import type { CounterServices } from './counter/types';
import type { DatePickerProps } from './dates/types';
import type { FileServices } from './files/types';
import type { PaperServices } from './paper/types';
import type { Session, SessionServices } from '@bahi/core/session';
import type { ComponentType } from 'react';

/** Everything that touches the device or the outside. An entry point builds it and hands it in. */
export interface Services
  extends
    Pick<SessionServices, 'clock' | 'settings' | 'secrets'>,
    AccountServices,
    AlertServices,
    ContactServices,
    CounterServices,
    FileServices,
    PaperServices {
  session: Session;
  DatePicker: ComponentType<DatePickerProps>;
}
