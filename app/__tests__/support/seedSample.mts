import { seedSampleCompany } from '../../../demo/company';
import { addressesIn } from '../../../e2e/support/tour';

const sample = await seedSampleCompany(process.argv[2]);
console.log(JSON.stringify({ people: sample.people, addresses: await addressesIn(sample) }));
