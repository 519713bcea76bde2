import { AttendanceScreen } from '@/features/attendance/screens/AttendanceScreen';
import { EmployeeScreen } from '@/features/employees/screens/EmployeeScreen';
import { EmployeesScreen } from '@/features/employees/screens/EmployeesScreen';
import { StaffScreen } from '@/features/staff/screens/StaffScreen';

import { PayrollScreen } from './screens/PayrollScreen';

import type { RouteObject } from 'react-router';

export const payrollRoutes: RouteObject[] = [
  { path: 'employees', Component: EmployeesScreen },
  { path: 'employees/:id', Component: EmployeeScreen },
  { path: 'attendance', Component: AttendanceScreen },
  { path: 'payroll', Component: PayrollScreen },
  { path: 'staff', Component: StaffScreen },
];
