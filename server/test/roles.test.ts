import { expect, test } from 'vitest';
import { sharedServer } from './support';
import { staffOffice } from './support/office';

/**
 * What each caller is answered; "none" is an empty list. Every record is that of "self", whose
 * manager is also the approver. "peer" has the manager role but does not manage them. The last two
 * are in another workspace, on which their calls without an id act.
 */
const TABLE = `
  route                                 self peer manager hr  admin otherHr otherAdmin
  GET /me                               ok   ok   ok      ok  ok    ok      ok
  PATCH /me                             ok   ok   ok      ok  ok    ok      ok
  GET /people                           ok   ok   ok      ok  ok    ok      ok
  GET /people?view=former               403  403  403     ok  ok    none    none
  GET /people/:id                       ok   ok   ok      ok  ok    404     404
  GET /people/:id/handover              403  403  403     ok  ok    404     404
  PATCH /people/:id                     403  403  403     ok  ok    404     404
  PATCH /people/:id#role                403  403  403     403 ok    404     404
  POST /people/import                   403  403  403     ok  ok    ok      ok
  GET /departments                      ok   ok   ok      ok  ok    none    none
  POST /departments                     403  403  403     ok  ok    ok      ok
  PATCH /departments/:id                403  403  403     ok  ok    404     404
  DELETE /departments/:id               403  403  403     ok  ok    404     404
  GET /workspace                        ok   ok   ok      ok  ok    ok      ok
  PATCH /workspace                      403  403  403     403 ok    403     ok

  GET /appointments?userId=:userId      ok   403  403     ok  ok    none    none
  GET /appointments?view=all            403  403  403     ok  ok    none    none
  POST /appointments                    403  403  403     ok  ok    422     422
  POST /appointments/:id/cancel         403  403  403     ok  ok    404     404
  POST /appointments/:id/reverse        403  403  403     ok  ok    404     404

  POST /approvals                       ok   ok   ok      ok  ok    ok      ok
  GET /approvals?view=waiting           none none ok      none none none    none
  GET /approvals/waiting                ok   ok   ok      ok  ok    ok      ok
  GET /approvals/:id                    ok   404  ok      404 404   404     404
  PATCH /approvals/:id                  ok   404  404     404 404   404     404
  DELETE /approvals/:id                 ok   404  404     404 404   404     404
  POST /approvals/:id/submit            ok   404  404     404 404   404     404
  POST /approvals/:id/withdraw          ok   404  403     404 404   404     404
  POST /approvals/:id/decision          403  404  ok      404 404   404     404

  POST /attendance/clock-in             ok   ok   ok      ok  ok    ok      ok
  POST /attendance/clock-out            ok   ok   ok      ok  ok    ok      ok
  GET /attendance/today                 ok   ok   ok      ok  ok    ok      ok
  GET /attendance?userId=:userId        ok   404  ok      ok  ok    404     404
  GET /attendance/forgotten             403  403  403     ok  ok    none    none
  GET /attendance/present               none none ok      ok  ok    ok      ok
  GET /attendance/total?month=:month&userId=:userId ok 404 ok ok ok 404     404
  GET /attendance/removed?month=:month&userId=:userId ok 404 ok ok ok 404   404
  GET /attendance/export?month=:month   403  403  403     ok  ok    ok      ok
  POST /attendance/:id/proposal         ok   404  404     404 404   404     404
  POST /attendance/:id/accept           403  403  403     ok  ok    404     404
  POST /attendance/corrections          403  403  403     ok  ok    404     404
  DELETE /attendance/:id                403  403  403     ok  ok    404     404

  GET /leave/balances/:userId/:year     ok   404  ok      ok  ok    404     404
  PATCH /leave/balances/:userId/:year   403  403  403     ok  ok    404     404
  GET /leave/settings                   ok   ok   ok      ok  ok    ok      ok
  PATCH /leave/settings                 403  403  403     ok  ok    ok      ok
  POST /leave/requests                  ok   ok   ok      ok  ok    ok      ok
  GET /leave/away?from=2027-02-01&to=2027-02-01 ok ok ok  ok  ok    none    none
  GET /leave/waiting                    ok   ok   ok      ok  ok    ok      ok
  GET /leave/requests?userId=:userId    ok   404  ok      ok  ok    404     404
  GET /leave/requests?view=pending      403  403  403     ok  ok    ok      ok
  GET /leave/requests/:id               ok   404  ok      ok  ok    404     404
  POST /leave/requests/:id/decision     403  404  ok      ok  ok    404     404
  POST /leave/requests/:id/cancel       ok   404  403     ok  ok    404     404

  GET /payroll/status                   403  403  403     ok  ok    ok      ok
  GET /payroll/settings                 403  403  403     ok  403   ok      403
  PATCH /payroll/settings               403  403  403     ok  403   ok      403
  GET /pay-profiles/:userId/history     ok   403  403     ok  403   404     404
  GET /pay-profiles/:userId             ok   403  403     ok  403   404     404
  PATCH /pay-profiles/:userId           403  403  403     ok  403   404     403
  POST /payroll/runs                    403  403  403     ok  403   ok      403
  GET /payroll/runs/:month              403  403  403     ok  403   ok      403
  POST /payroll/runs/:month/publish     403  403  403     ok  403   422     403
  POST /payroll/runs/:month/restore     403  403  403     ok  403   404     403
  GET /payroll/runs/:month/export       403  403  403     ok  403   ok      403
  GET /payslips?userId=:userId          ok   none none    ok  none  none    none
  GET /payslips/:id                     ok   404  404     ok  404   404     404
  GET /payslips/:id#draft               404  404  404     ok  404   404     404
  GET /payslips/:id/file                ok   404  404     ok  404   404     404
  GET /payslips/:id/file#draft          404  404  404     ok  404   404     404
  POST /payslips/:id/write-off          403  403  403     ok  403   404     403
  PATCH /payslips/:id                   403  403  403     ok  403   404     403
  DELETE /payslips/:id                  403  403  403     ok  403   404     403
  POST /payslips/:id/reopen             403  403  403     ok  403   404     403
`;

const [[, ...callers], ...lines] = TABLE.trim()
  .split(/\n+/)
  .map((line) => line.trim().split(/ +/));
const rows = lines.map(([method, path, ...answers]) => ({ route: `${method} ${path}`, answers }));

const server = await sharedServer();
const office = await staffOffice(server);

const outcomeOf = ({ status, body }) =>
  status >= 300 ? String(status) : body?.items?.length === 0 ? 'none' : 'ok';

test.each(rows)('$route', async ({ route, answers }) => {
  let call = await office.prepare(route);
  expect((await server.guest.send(...call)).status).toBe(401);
  const outcomes = {};
  for (const name of callers) {
    call ??= await office.prepare(route);
    outcomes[name] = outcomeOf(await office.people[name].send(...call));
    // A write that went through may have used its record up.
    if (outcomes[name] === 'ok' && !route.startsWith('GET')) call = undefined;
  }
  expect(outcomes).toEqual(Object.fromEntries(callers.map((name, at) => [name, answers[at]])));
});

test('the table has every route of the areas that it covers', async () => {
  const listed = new Set(rows.map(({ route }) => route.replace(/[?#].*/, '')));
  const areaOf = (route) => route.split('/')[1];
  const areas = new Set([...listed].map(areaOf));
  // What lies under /me belongs to sign-in.
  areas.delete('me');
  const { paths } = await server.guest.get('/openapi.json');
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(served.filter((route) => areas.has(areaOf(route)) && !listed.has(route))).toEqual([]);
});
