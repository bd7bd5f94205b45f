import { screen } from '@testing-library/react-native';

import { renderConnectedApp, renderModeSetup } from '@test/helpers/renderApp';
import { fillFields, goBack, pressButton } from '@test/helpers/userActions';

async function renderCloudsEditor() {
  await renderConnectedApp();
  await pressButton('Presets');
  await pressButton('Edit Clouds');
}

describe('saving a preset', () => {
  it('refuses a name that the mode already has, and keeps the text', async () => {
    await renderModeSetup('Timelapse');
    await pressButton('Save as preset');

    await fillFields({ Name: ' clouds ' });
    await pressButton('Save');

    expect(screen.getByText('This mode already has a preset named “Clouds”')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveProp('value', ' clouds ');
  });

  it('accepts a name that only another mode has', async () => {
    await renderModeSetup('HDR');
    await pressButton('Save as preset');

    await fillFields({ Name: 'Clouds' });
    await pressButton('Save');

    expect(screen.getByRole('radio', { name: 'Clouds' })).toBeChecked();
  });
});

describe('editing a preset', () => {
  it('renames it', async () => {
    await renderCloudsEditor();

    await fillFields({ Name: 'Storm' });
    await pressButton('Save');

    expect(screen.getByText('Storm')).toBeOnTheScreen();
    expect(screen.queryByText('Clouds')).not.toBeOnTheScreen();
  });

  it('changes its values', async () => {
    await renderCloudsEditor();

    await fillFields({ Interval: '9' });
    await pressButton('Save');
    await pressButton(/^Clouds/);

    expect(screen.getByLabelText('Interval')).toHaveDisplayValue('9 s');
  });

  it('asks before discarding changes', async () => {
    await renderCloudsEditor();
    await fillFields({ Name: 'Storm' });

    await goBack();
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Edit Clouds' })).toBeOnTheScreen();
  });

  it('closes without a question if nothing has changed', async () => {
    await renderCloudsEditor();

    await goBack();

    expect(screen.getByRole('button', { name: 'Edit Clouds' })).toBeOnTheScreen();
  });
});
