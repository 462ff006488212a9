import { execFileSync } from 'node:child_process';
import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { TOUR } from '../../../e2e/support/tour';
import { navigationRef } from '../../src/routing/links';
import { launch, server } from '../support/app';

const registered = new Set();
const shown = new Set();

// In a process of its own, since the sample's libraries are for Node and not for a phone.
const seeding = ['--import', 'tsx', `${__dirname}/../support/seedSample.mts`, server.url];
const { people, addresses } = JSON.parse(execFileSync(process.execPath, seeding));

test.each(Object.entries(TOUR))(
  '%s: each screen opens from its link',
  async (leg, stops) => {
    const [who] = leg.split(' ');
    for (const path of Object.keys(stops)) {
      await launch(people[who], addresses[path]);
      await waitFor(() => expect(screen.queryAllByTestId('screen').length).toBeGreaterThan(0));
      await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
      expect({ path, failures: screen.queryAllByTestId('failure').length }).toEqual({
        path,
        failures: 0,
      });

      const { routeNames, routes } = navigationRef.getRootState();
      routeNames.forEach((name) => registered.add(name));
      shown.add(routes.at(-1).name);
      await act(async () => cleanup());
    }
  },
  300_000,
);

afterAll(() => expect([...shown].sort()).toEqual([...registered].sort()));
