import { screen, waitFor } from '@testing-library/react-native';
import { launch, newCompany, press, type } from '../support/app';

test('a post is written in bold, liked, commented on and removed', async () => {
  const { admin } = await newCompany();
  await launch(admin, '/feed');
  await screen.findByRole('checkbox', { name: 'General' });
  await press('Write a post');
  await type({ Text: 'We ship on Friday' });
  await press('Bold');
  await press('Post');
  expect(await screen.findByText('Friday')).toHaveStyle({ fontWeight: 'bold' });

  await press('Like, 0 so far', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Like, 1 so far', checked: true });
  await press('Comments, 0 so far');
  await screen.findByText('No comments yet');
  await type({ Comment: 'At last' });
  await press('Send');
  await screen.findByText('At last');
  expect(await admin.list('/posts')).toMatchObject([{ likeCount: 1, commentCount: 1 }]);

  await press('More for the post by Ada Admin');
  await press('Remove post');
  await press('Remove');
  await screen.findByRole('button', { name: 'Write a post' });
});

test('an owner approves a request, then removes the member', async () => {
  const company = await newCompany();
  const ben = await company.hire('Ben Ode');
  const { id } = await company.admin.post('/communities', { name: 'Cycling' });
  await ben.post(`/communities/${id}/join`);
  await launch(company.admin, '/communities');
  await press(/1 waiting/);
  await press('Approve Ben Ode');
  await screen.findByText('2 members');
  await press(/Cycling/);
  await press('Remove Ben Ode');
  await press('Remove');
  await waitFor(() => expect(screen.queryByText('Ben Ode')).toBeNull());
  expect(await ben.get(`/communities/${id}`)).toMatchObject({ myState: null });
});
