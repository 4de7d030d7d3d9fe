import { seedSampleAccounts } from './sampleAccounts.js';
import { seedBooking } from './seedBooking.js';

export async function seedSampleData(context) {
  const { owner, pets, walker } = await seedSampleAccounts(context);
  await seedBooking(context, { id: 'upcoming-walk', owner, provider: walker, pets: [pets[0]] });
}
