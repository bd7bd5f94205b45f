import { AppState, type AppStateStatus } from 'react-native';

import { createAppLifecycle } from './appLifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

function collectChanges(states: AppStateStatus[]): boolean[] {
  const changes: boolean[] = [];
  createAppLifecycle().onForegroundChange((isForeground) => changes.push(isForeground));
  states.forEach((state) => addEventListener.mock.lastCall?.[1](state));
  return changes;
}

describe('createAppLifecycle', () => {
  it('reports a move to the background and back once each', () => {
    expect(collectChanges(['inactive', 'background', 'inactive', 'active'])).toEqual([false, true]);
  });

  it('reports nothing for an iOS system prompt', () => {
    expect(collectChanges(['inactive', 'active'])).toEqual([]);
  });

  it('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    addEventListener.mockReturnValueOnce({ remove });
    const unsubscribe = createAppLifecycle().onForegroundChange(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
