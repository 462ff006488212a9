export const staffImport = {
  title: 'Import staff',
  importTitle: 'Bring your staff list',
  adminHint:
    'From a CSV or Excel sheet. New people are invited, and find their profile filled in. Once they have joined, HR imports it again for the pay.',
  hrHint:
    'From a CSV or Excel sheet. It updates profiles, and fills in leave and pay where none is set. Only an admin can invite new people.',
  columns: 'Columns that are read',
  columnsHint:
    'Only E-mail is needed, and a blank cell changes nothing. Write a department as Sales / Support, and a manager by name or address. You see a preview first.',
  email: 'E-mail',
  fields: {
    name: 'Name',
    department: 'Department',
    position: 'Position',
    duties: 'Duties',
    manager: 'Manager',
    mobile: 'Mobile',
    extension: 'Extension',
    hiredOn: 'Hire date',
    leaveGranted: 'Leave granted',
    leaveUsed: 'Leave used',
    baseMonthly: 'Monthly base',
    hourlyOvertimeRate: 'Overtime rate',
    deductionRate: 'Deduction rate',
  },
  will: {
    invite: { one: 'Invite 1 person', other: 'Invite %{count} people' },
    update: { one: 'Update 1 person', other: 'Update %{count} people' },
    both: 'Invite %{added} and update %{updated}',
  },
  did: {
    invite: { one: 'Invited 1 person.', other: 'Invited %{count} people.' },
    update: { one: 'Updated 1 person.', other: 'Updated %{count} people.' },
    both: 'Invited %{added} and updated %{updated}.',
  },
  unchanged: 'This sheet changes nothing.',
  willInvite: 'Will be invited (%{total})',
  willUpdate: 'Will be updated (%{total})',
  newDepartments: 'New departments (%{total})',
  set: '%{field}: %{after}',
  changed: '%{field}: %{before} → %{after}',
  seeInvites: 'See the invites',
};
