import { createSystemLocationSource } from './systemLocationSource';

const mockGetCurrentPosition = jest.fn();

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: (...args: unknown[]) => mockGetCurrentPosition(...args),
}));

const location = createSystemLocationSource();

beforeEach(() => {
  mockGetCurrentPosition.mockImplementation(onSuccess => onSuccess({ coords: { latitude: 40.7, longitude: -74 } }));
});

test("returns the position's coordinates", async () => {
  expect(await location.getCoordinates()).toEqual({ lat: 40.7, lng: -74 });
});

test("uses the platform's provider instead of Google Play services", async () => {
  await location.getCoordinates();

  expect(mockGetCurrentPosition.mock.lastCall[2]).toMatchObject({ forceLocationManager: true });
});

test('rejects when no position is available', async () => {
  mockGetCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code: 3, message: 'Timed out' }));

  await expect(location.getCoordinates()).rejects.toThrow('code=3');
});
