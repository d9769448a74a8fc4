import { createUserStorage } from '@/sync/storage/user-storage';
import { createFakeServices } from '@test/fakes';

export async function createTestStorage() {
  const services = createFakeServices();
  return { services, storage: await createUserStorage(services, 'user-1') };
}
