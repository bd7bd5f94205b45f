import { createFormValues, type FormValues } from './formValues';
import { listVisibleInputs } from './visibleInputs';
import { type Mode, MODES } from '../modes/modes';

function listLabels(mode: Mode, changes: FormValues, errors?: Record<string, string>) {
  const { fields, defaultParams } = MODES[mode];
  const formValues = { ...createFormValues(fields, defaultParams, 'metric'), ...changes };
  return listVisibleInputs(fields, formValues, errors).map(({ field }) => field.label);
}

describe('listVisibleInputs', () => {
  it('omits the gap after the last drop', () => {
    expect(listLabels('droplet', { drops: 2 })).toEqual([
      'Drops',
      'Drop 1 valve open',
      'Drop 1 gap after',
      'Drop 2 valve open',
      'Trigger delay',
    ]);
  });

  it('omits the photo interval of a daily video', () => {
    expect(listLabels('dailyTimer', { kind: 'video' })).toEqual([
      'Start time',
      'End time',
      'Record',
    ]);
  });

  it('keeps an input without an effect visible while it has an error', () => {
    expect(listLabels('dailyTimer', { kind: 'video' }, { intervalS: 'invalid' })).toContain(
      'Photo interval',
    );
  });
});
