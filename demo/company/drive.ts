import type { Client } from '../kit/Client';
import { makePdf } from '../kit/documents';
import { upload } from '../kit/uploads';
import type { Office } from './office';
import { boatByDay } from './pictures';

const PRICES = 'Model,Seats,Price\nSkiff 4,4,18500000\nTern 6,6,32000000\nHeron 8,8,54000000\n';

export const attachment = (member: Client, name: string, content: string | Buffer) =>
  upload(member, name, content, { purpose: 'attachment' });

export async function seedDrive({ people: { hana, omar } }: Office) {
  const folder = await omar.post('/folders', { name: 'Tern 6 launch' });
  const brochure = await makePdf({ title: 'Tern 6 brochure', pages: 3 });
  const file = await upload(omar, 'Brochure.pdf', brochure, { folderId: folder.id });
  await upload(omar, 'Price list.csv', PRICES, { folderId: folder.id });
  await upload(omar, 'Sea trial.png', await boatByDay());

  const handbook = await makePdf({ title: 'Staff handbook', pages: 2 });
  const policies = await hana.post('/folders', { name: 'Company policies' });
  await upload(hana, 'Staff handbook.pdf', handbook, { folderId: policies.id });
  await hana.patch(`/folders/${policies.id}`, { sharedWith: { everyone: true } });
  return { folder: folder.id, file };
}
