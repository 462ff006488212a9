import { seedApprovals } from './approvals';
import { seedCalendar } from './calendar';
import { seedChat } from './chat';
import { seedDrive } from './drive';
import { seedFeed } from './feed';
import { seedLaunchList } from './launchList';
import { seedMail } from './mail';
import { readCalendar } from './office';
import { seedStaff } from './staff';
import { seedTodos } from './todos';
import { seedAppointments, seedAttendance, seedLeave, seedPayroll } from './workAndPay';

/**
 * Fills a new workspace through the API of the server at `url`, with something in every service.
 * Gives its people, signed in, and the id of one record of each kind that Omar can open.
 */
export async function seedSampleCompany(url: string, timeZone = 'UTC') {
  const staff = await seedStaff(url, timeZone);
  const { people } = staff;
  const office = { ...staff, ...(await readCalendar(people.ada)) };

  await seedAppointments(office);
  await seedAttendance(office);
  await seedPayroll(office);
  const feed = await seedFeed(office);
  // What came before is history; what follows is news.
  for (const { post } of Object.values(people)) await post('/notifications/read');

  await seedMail(office);
  const ids = {
    department: staff.departments.product,
    ...(await seedDrive(office)),
    ...(await seedLeave(office)),
    ...(await seedApprovals(office)),
    ...(await seedCalendar(office)),
    ...feed,
    ...(await seedTodos(office)),
    ...(await seedChat(office)),
  };
  const list = await seedLaunchList(office, ids.room);
  return { workspace: people.ada.workspace, people, ids: { ...ids, ...list } };
}
