import { button, choice, expect, field, fill, scene, sheet, tab, test, text } from './support';

test('HR builds the org chart, and a colleague finds someone in it', async ({ server, phone }) => {
  const company = await server.company();
  const hana = await company.hire('Hana Sato', { role: 'hr' });
  const omar = await company.hire('Omar Haddad');
  const lena = await company.hire('Lena Maria Fischer-Wolfenbüttel von Hohenstein');
  const sales = await hana.post('/departments', { name: 'Sales' });
  await lena.patch('/me', { status: 'busy' });

  const hr = await phone(hana, `/departments/${sales.id}`);
  await button(hr, 'New department').click();
  await fill(hr, { 'Department name': 'Export' });
  await button(hr, 'Save').click();
  await expect(button(hr, 'Export')).toBeVisible();
  await hr.goto(`${server.url}/app/people/${lena.id}`);
  await button(hr, 'Edit profile').click();
  await fill(hr, {
    Position: 'Buyer',
    Duties: 'Customs papers',
    Mobile: '010-4821-7730',
    Extension: '214',
  });
  await button(sheet(hr), 'Department').click();
  await choice(hr, 'Export').click();
  await button(sheet(hr), 'Manager').click();
  await choice(hr, 'Omar Haddad').click();
  await scene(hr, 'employee-form');
  await button(hr, 'Save').click();
  await expect(button(hr, 'Omar Haddad')).toBeVisible();
  await scene(hr, 'profile-for-hr');

  const page = await phone(omar, '/', { viewport: { width: 320, height: 640 } });
  await tab(page, 'Services').click();
  await button(page, 'Org chart').click();
  await expect(button(page, 'Sales')).toContainText('1 person');
  await scene(page, 'org-chart');
  await field(page, 'Search people').fill('48217730');
  await expect(button(page, 'Hana Sato')).toBeHidden();
  await choice(page, 'Extension').click();
  await expect(text(page, 'Nothing matches')).toBeVisible();
  await choice(page, 'Mobile').click();
  await button(page, 'Lena Maria').click();
  await expect(text(page, 'Customs papers')).toBeVisible();
  await expect(text(page, 'Busy').last()).toBeVisible();
  await expect(button(page, 'Edit profile')).toBeHidden();
  await scene(page, 'profile');
  await button(page, 'Message').click();
  await expect.poll(() => lena.list('/rooms')).toMatchObject([{ type: 'direct' }]);
});

test('an exit signs the person out, and can be reversed', async ({ server, phone }) => {
  const company = await server.company();
  const omar = await company.hire('Omar Haddad');
  const lena = await company.hire('Lena Fischer');
  await company.admin.patch(`/people/${lena.id}`, { managerId: omar.id });
  const leaver = await phone(omar);
  const page = await phone(company.admin, `/people/${omar.id}`);
  await button(page, 'Appointments').click();
  await button(page, 'New appointment').last().click();
  await scene(page, 'appointment-form');
  await choice(page, 'Exit').click();
  await fill(page, { 'Last working day': '2025-01-31' });
  await expect(text(page, /Ada Admin takes over:\s+• 1 direct report/)).toBeVisible();
  await scene(page, 'exit-form');
  await button(page, 'Record').click();
  await expect(text(page, 'Record the exit of Omar Haddad?')).toBeVisible();
  await scene(page, 'exit-question');
  await button(page, 'Record exit').click();
  await expect(button(leaver, 'Sign in')).toBeVisible();
  expect(await company.admin.list('/appointments?view=all')).toMatchObject([
    { effective: '2025-02-01' },
  ]);
  await scene(page, 'appointments');

  await button(page, 'Reverse exit').click();
  await button(sheet(page), 'Reverse exit').click();
  await expect(text(page, /^Reversed$/)).toBeVisible();
  expect((await omar.signIn()).status).toBe(200);
});

test('an admin sets the pay day, and a work site from their position', async ({
  server,
  phone,
}) => {
  const { admin } = await server.company();
  const page = await phone(admin, '/', {
    permissions: ['geolocation'],
    geolocation: { latitude: -33.8587, longitude: 151.214 },
  });
  await tab(page, 'More').click();
  await scene(page, 'more');
  await button(page, 'Workspace settings').click();
  await button(page, 'Edit company details').click();
  await fill(page, { 'Pay day': '29' });
  await button(page, 'Save').click();
  await expect(text(page, 'Enter 28 or less.')).toBeVisible();
  await fill(page, { 'Pay day': '15' });
  await button(page, 'Save').click();

  await button(page, 'Add work site').click();
  await fill(page, { 'Site name': 'Quay' });
  await button(page, 'Use my position').click();
  await expect(field(page, 'Latitude')).toHaveValue('-33.8587');
  await scene(page, 'work-site');
  await button(page, 'Save').click();
  await expect(button(page, 'Quay')).toBeVisible();
  await scene(page, 'settings');
  expect(await admin.get('/workspace')).toMatchObject({
    payDay: 15,
    workSites: [{ name: 'Quay', lat: -33.8587, lng: 151.214, radius: 200 }],
  });
});

test('an open list shows a new status', async ({ server, phone }) => {
  const company = await server.company();
  const omar = await company.hire('Omar Haddad');
  const page = await phone(company.admin, '/people');
  await expect(button(page, /Omar Haddad/)).toBeVisible();
  await omar.patch('/me', { status: 'busy' });
  await expect(button(page, /Omar Haddad/)).toContainText('Busy');
});
