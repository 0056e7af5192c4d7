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

it('runs an asynchronous query again after a write that it overlapped', async () => {
  let storedValue = 'before';
  const readValue = async () => {
    const value = storedValue;
    await yieldToEventLoop();
    return value;
  };
  const { endpoints } = serviceApi.injectEndpoints({
    endpoints: (build) => ({ getAsyncValue: build.query({ query: () => readValue, providesTags: ['missions'] }) }),
  });
  const services = await createTestServices();
  const store = await createAppStore(services);
  const firstRequest = store.dispatch(endpoints.getAsyncValue.initiate());
  await yieldToEventLoop();

  storedValue = 'after';
  services.changes.emit('missions');
  await firstRequest;
  await Promise.all(store.dispatch(serviceApi.util.getRunningQueriesThunk()));
  const { data } = endpoints.getAsyncValue.select()(store.getState());
  store.dispatch(serviceApi.util.resetApiState());

  expect(data).toBe('after');
});
