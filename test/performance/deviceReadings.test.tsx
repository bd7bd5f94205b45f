import * as textModule from '@/ui/Text';
import { renderRunningSession } from '@test/helpers/renderApp';
import { advanceTime } from '@test/helpers/userActions';

const TEN_READINGS = new TextEncoder().encode('{"ev":"sensor","v":12}\n'.repeat(10));

// Every part of the screen has text, so the calls of Text show which parts have rendered.
const renderText = jest.spyOn(textModule, 'Text');

async function receiveReadings() {
  const { simulator, services, store } = await renderRunningSession('Sound');
  const onDispatch = jest.fn();
  store.subscribe(onDispatch);
  renderText.mockClear();
  for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 10) {
    simulator.sendRawBytes(TEN_READINGS);
    await advanceTime(10);
  }
  const texts = renderText.mock.calls.map(([{ children }]) => [children].flat().join(''));
  return { services, onDispatch, texts };
}

describe('1,000 device readings in one second', () => {
  it('reach the reading buffer without a dispatch', async () => {
    const { services, onDispatch } = await receiveReadings();

    expect(services.deviceReadings.getTotalCount()).toBeGreaterThanOrEqual(1000);
    expect(onDispatch).not.toHaveBeenCalled();
  });

  it('render the graph at most 30 times', async () => {
    const { texts } = await receiveReadings();

    const renderCount = texts.filter((text) => text === 'Threshold 50').length;
    expect(renderCount).toBeGreaterThan(20);
    expect(renderCount).toBeLessThanOrEqual(30);
  });

  it('render nothing else but one tick of each clock', async () => {
    const { texts } = await receiveReadings();

    expect(texts.filter((text) => !/^(Level|Threshold) /.test(text))).toEqual([
      'Sound in progress',
      '0 shots · 1 s',
      '12:00',
      'Started',
      '1 s',
      'Elapsed',
    ]);
  });
});
