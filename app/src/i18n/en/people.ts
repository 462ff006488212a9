export const people = {
  roles: { employee: 'Employee', manager: 'Manager', hr: 'HR', admin: 'Admin' },
  role: 'Role',
  department: 'Department',
  noDepartment: 'No department',
  newDepartment: 'New department',
  departmentName: 'Department name',
  searchPeople: 'Search people',
  me: '%{name} (me)',
  chosen: 'Done (%{count})',
};
