/** An admin, an HR person, a manager with one report (Omar), and a colleague with no manager. */
export async function newTeam(server, details) {
  const company = await server.company(details);
  const [hr, manager, omar, colleague] = await Promise.all([
    company.hire('Hana Ito', { role: 'hr' }),
    company.hire('Mia Berg', { role: 'manager' }),
    company.hire('Omar Haddad'),
    company.hire('Chen Wei'),
  ]);
  await hr.patch(`/people/${omar.id}`, { managerId: manager.id });
  return { company, admin: company.admin, hr, manager, omar, colleague };
}

export const leaveOn = (start, end = start, details = {}) => ({
  type: 'annual',
  start,
  end,
  halfDay: false,
  reason: 'Family visit',
  ...details,
});

export const decision = (member, { id }, answer = 'approved') =>
  member.send('POST', `/leave/requests/${id}/decision`, { decision: answer });

export async function approvedLeave(requester, approver, leave) {
  const { id } = await requester.post('/leave/requests', leave);
  return approver.post(`/leave/requests/${id}/decision`, { decision: 'approved' });
}

export const setDay = (hr, { id: userId }, date, inTime, outTime) =>
  hr.send('POST', '/attendance/corrections', { userId, date, inTime, outTime, note: 'Timesheet' });

export const noticesOf = async (member, prefix) =>
  (await member.list('/notifications')).filter(({ kind }) => kind.startsWith(prefix));

export const statusesOf = (answers) => answers.map(({ status }) => status).sort();
