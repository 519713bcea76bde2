import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { FieldRow, FormDialog, Notice, SegmentsField, TextField } from '@/components';
import { useText } from '@/providers/text';
import { ROLES } from '@bahi/core/books';
import { formatPhone } from '@bahi/core/text';

import { useOfficeChange } from '../hooks/useOffice';
import { loginFormSchema } from '../validation/login-form';

import type { StaffMember } from '@bahi/core/sync';
import type { ReactNode } from 'react';

const NEW_LOGIN: StaffMember = { phone: '', name: '', role: 'biller' };

interface LoginDialogProps {
  staff: StaffMember[];
  /** Without one, the login is new. */
  member?: StaffMember;
  onClose: () => void;
}

export function LoginDialog({ staff, member, onClose }: LoginDialogProps): ReactNode {
  const t = useText();
  const change = useOfficeChange();
  const others = staff.filter(({ phone }) => phone !== member?.phone);
  const schema = loginFormSchema.refine(
    (login) => others.every(({ phone }) => phone !== login.phone),
    { path: ['phone'], error: 'staff.alreadyAdded' },
  );
  const form = useForm({ resolver: zodResolver(schema), defaultValues: member ?? NEW_LOGIN });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });

  return (
    <FormDialog
      title={member ? formatPhone(member.phone) : t('staff.add')}
      form={form}
      onSave={(login) => change((office) => office.saveStaff(login))}
      onClose={onClose}
    >
      <FieldRow>
        {!member && (
          <TextField
            control={control}
            name="phone"
            type="tel"
            label={t('account.signIn.mobile')}
            data-autofocus
          />
        )}
        <TextField control={control} name="name" label={t('common.name')} data-autofocus />
      </FieldRow>
      <SegmentsField
        control={control}
        name="role"
        label={t('staff.role')}
        options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
      />
      <Notice
        message={t(`staff.roleHints.${role}`)}
        tone={role === 'owner' ? 'warning' : 'brand'}
      />
    </FormDialog>
  );
}
