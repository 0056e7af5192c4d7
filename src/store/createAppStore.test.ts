import { createTestServices } from '@test/support/createTestServices';
import { yieldToEventLoop } from '@/utils/scheduling';
import { createAppStore } from './createAppStore';
import { serviceApi } from './serviceApi';

it('runs a query once for a write that emits two of its topics', async () => {
  const readValue = jest.fn(() => null);
  const { endpoints } = serviceApi.injectEndpoints({
    endpoints: (build) => ({ getValue: build.query({ query: () => readValue, providesTags: ['photos', 'missions'] }) }),
  });
  const services = await createTestServices();
  const store = await createAppStore(services);
  await store.dispatch(endpoints.getValue.initiate());
  readValue.mockClear();

  services.changes.emit('photos');
  services.changes.emit('missions');
  await yieldToEventLoop();
  store.dispatch(serviceApi.util.resetApiState());

  expect(readValue).toHaveBeenCalledTimes(1);
});
