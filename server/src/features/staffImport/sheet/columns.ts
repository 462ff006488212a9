import { MAX_STAFF_ROWS } from '@groupware/core/staffImport';
import type { StaffField } from '@groupware/core/staffImport';
import { refused } from '../../../platform/errors';
import { columnFinder, firstHeading } from '../../../platform/sheets/headings';
import type { Layout } from '../../../platform/sheets/table';

/** A bare "Salary" or "Pay" is left unread, since it is as often a year's as a month's. */
const HEADINGS = {
  email:
    'E-mail, Work e-mail, Business e-mail, Company e-mail, E-mail address, Work e-mail address, Mail, E-Mail-Adresse, Courriel, Correo, Correo electrónico, 이메일, メール, 邮箱',
  firstName: 'First name, Given name, Forename, Vorname, Prénom',
  lastName: 'Last name, Surname, Family name, Nachname, Apellidos',
  name: 'Name, Full name, Display name, Employee name, Staff name, Employee, Nom, Nombre, 이름, 성명, 氏名, 姓名',
  department:
    'Department, Department path, Dept, Team, Unit, Division, Abteilung, Département, Departamento, 부서, 部署, 部门',
  position: 'Position, Job title, Job, Stelle, Poste, Puesto, 직위, 직급, 役職, 职位',
  duties: 'Duties, Responsibilities, Aufgaben, 담당 업무, 职责',
  manager:
    'Manager, Manager e-mail, Manager’s e-mail, Line manager, Manager name, Reports to, Supervisor, Vorgesetzter, 상사, 上司, 上级',
  mobile:
    'Mobile, Mobile phone, Mobile number, Mobile no, Cell, Cell phone, Phone, Phone number, Handy, Mobil, Portable, Móvil, 휴대폰, 携帯, 手机',
  extension: 'Extension, Ext, Phone extension, Durchwahl, 내선, 内線, 分机',
  hiredOn:
    'Hire date, Hired, Hired on, Date hired, Date of hire, Start date, Joined, Join date, Date joined, Joining date, Date of joining, Eintritt, Eintrittsdatum, 입사일, 入社日, 入职日期',
  leaveGranted:
    'Leave granted, Leave entitlement, Leave allowance, Annual leave, Holiday entitlement, Holiday allowance, Leave days, Vacation days, Granted, Urlaubsanspruch, Urlaubstage',
  leaveUsed: 'Leave used, Leave taken, Holiday taken, Holiday used, Days used, Days taken, Used',
  baseMonthly:
    'Monthly base, Base monthly, Monthly base pay, Monthly pay, Monthly salary, Pay per month, Salary per month, Monatsgehalt, 기본급, 基本給',
  hourlyOvertimeRate: 'Overtime rate, Hourly overtime rate, Overtime per hour',
  deductionRate: 'Deduction rate, Deductions rate',
} satisfies Record<StaffField | 'email' | 'firstName' | 'lastName', string>;
export type ColumnName = keyof typeof HEADINGS;

export const headingOf = (name: ColumnName) => firstHeading(HEADINGS[name]);

export const findColumns = columnFinder(HEADINGS);

export const layout: Layout = {
  findColumns,
  keyColumn: 'email',
  noHeader: () =>
    refused(
      'no_email_column',
      'This is not a table with an e-mail column. Name the column that holds the addresses “E-mail”, in a row above them.',
    ),
  maxRows: MAX_STAFF_ROWS,
};
