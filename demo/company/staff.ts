import type { Role } from '@groupware/core/people';
import { foundCompany, hire } from '../accounts';
import type { Account } from '../accounts';

export type Staff = Awaited<ReturnType<typeof seedStaff>>;

/** A boatyard of twelve people, and one more who will be recorded as having left. */
export async function seedStaff(url: string, timeZone: string) {
  const ada = await foundCompany(url, {
    companyName: 'Harbour Works',
    name: 'Ada Park',
    timeZone,
    country: 'KR',
    currency: 'KRW',
  });
  const yard = { lat: 35.0951, lng: 129.0403 };
  await ada.patch('/workspace', {
    ownMobileEditable: true,
    workSites: [{ name: 'Busan yard', ...yard, radius: 300 }],
  });

  const department = async (name: string, parentId?: string) =>
    (await ada.post('/departments', { name, parentId })).id;
  const office = await department('People and finance');
  const sales = await department('Sales');
  const product = await department('Product');
  const design = await department('Design', product);
  const workshop = await department('Workshop', product);

  let extension = 100;
  async function describe(person: Account, position: string, duties: string, manager?: Account) {
    extension++;
    const phones = { extension: String(extension), mobile: `+1 202 555 0${extension}` };
    await ada.patch(`/people/${person.id}`, {
      position,
      duties,
      managerId: manager?.id,
      ...phones,
    });
    return person;
  }
  const team =
    (manager: Account, departmentId: string, role: Role = 'employee') =>
    async (name: string, position: string, duties: string) =>
      describe(await hire(ada, name, { departmentId, role }), position, duties, manager);

  await describe(ada, 'Managing director', 'Strategy, IT and security');
  const hana = await team(ada, office, 'hr')(
    'Hana Sato',
    'Head of people',
    'Hiring, leave and payroll',
  );
  const lena = await team(ada, product, 'manager')(
    'Lena Fischer',
    'Head of product',
    'Roadmap and launches',
  );
  const diego = await team(ada, sales, 'manager')(
    'Diego Alvarez',
    'Head of sales',
    'Dealers and key accounts',
  );
  const [designer, builder, seller] = [
    team(lena, design),
    team(lena, workshop),
    team(diego, sales),
  ];

  const people = {
    ada,
    hana,
    lena,
    diego,
    omar: await designer('Omar Haddad', 'Senior product designer', 'Deck layouts and brochures'),
    priya: await designer('Priya Nair', 'Naval architect', 'Hulls and certification'),
    tom: await builder('Tom Okafor', 'Boat builder', 'Fit-out and sea trials'),
    minji: await builder('Minji Kim', 'Electrical engineer', 'Batteries and motors'),
    jonas: await builder('Jonas Berg', 'Apprentice', 'Laminating and finishing'),
    sofia: await seller('Sofia Rossi', 'Account manager', 'Marinas and charter fleets'),
    chen: await seller('Chen Wei', 'Customer support', 'Warranty and spare parts'),
    grace: await team(hana, office)('Grace Mensah', 'Accountant', 'Invoices and expenses'),
  };
  const leaver = await seller('Ivo Novak', 'Sales assistant', 'Boat shows');

  await lena.patch('/me', { status: 'busy' });
  await people.sofia.patch('/me', { status: 'away' });
  await ada.post('/invites', { emails: ['noor@example.test'], departmentId: workshop });
  return { people, leaver, yard, departments: { office, sales, product, design, workshop } };
}
