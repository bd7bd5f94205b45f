import { renderApp } from '@test/helpers/renderApp';
import { createTestEnvironment } from '@test/helpers/testEnvironment';

describe('launch', () => {
  it('starts no camera, model, microphone, accelerometer or location service', async () => {
    const environment = createTestEnvironment();
    const { phoneCamera, microphone, accelerometer, location } = environment.services;
    const sensors = [phoneCamera.lumaGrids, phoneCamera.faces, microphone, accelerometer, location];
    const Preview = jest.fn(() => null);
    phoneCamera.Preview = Preview;
    const spies = [
      ...sensors.map((sensor) => jest.spyOn(sensor, 'subscribe')),
      Preview,
      jest.spyOn(location, 'getCurrentPosition'),
    ];

    await renderApp(environment);

    expect(spies.map((spy) => spy.mock.calls.length)).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  it('requests no permission', async () => {
    const { services } = await renderApp();

    expect(services.permissions.getRequestedNames()).toEqual([]);
  });
});
