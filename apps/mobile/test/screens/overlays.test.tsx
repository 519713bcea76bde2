import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ownersPhone } from '../phone';
import { see, seeNo, tap, type } from '../user';

const announced = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announced.mockClear());

async function openAt(route) {
  const { phone } = await ownersPhone();
  await phone.launch(route);
}

// Queries, like screen readers, pass over whatever is hidden from them.
describe('a screen reader', () => {
  test('cannot reach the screen under a sheet until the sheet closes', async () => {
    await openAt('/edit-party');

    await tap('State');
    await seeNo('Save');

    await tap('Close');
    await see('Save');
  });

  test('cannot reach a sheet under another', async () => {
    await openAt('/edit-document?kind=invoice');
    await tap('Add item');

    await tap('New item');
    expect(screen.queryByLabelText('Search')).toBeNull();

    await tap('Close');
    expect(screen.getByLabelText('Search')).toBeOnTheScreen();
  });

  test('reaches only the buttons of a dialog', async () => {
    await openAt('/edit-party');
    await type('Name', 'Meena Tailors');

    await tap('Close');

    const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
    expect(labels).toEqual(['Leave', 'Keep editing']);
  });

  test('says a toast aloud', async () => {
    await openAt('/edit-business');

    await tap('Save');

    await see('Saved');
    expect(announced).toHaveBeenCalledWith('Saved');
  });

  test('says which field is at fault', async () => {
    await openAt('/edit-party');

    await tap('Save');

    expect(announced).toHaveBeenCalledWith(expect.stringMatching(/^Name: ./));
  });
});

test('the reminder above Save goes once the field is put right', async () => {
  await openAt('/edit-party');
  await tap('Save');
  await see('Check the fields marked in red.');

  await type('Name', 'Meena Tailors');

  await seeNo('Check the fields marked in red.');
});

describe('a form in a sheet', () => {
  test('closes at once if nothing was typed', async () => {
    await openAt('/godowns');
    await tap('Add godown');

    await tap('Close');

    await seeNo('Leave without saving?');
    await seeNo('Name');
  });

  test('keeps what was typed when the person chooses to stay', async () => {
    await openAt('/godowns');
    await tap('Add godown');
    await type('Name', 'Back room');

    await tap('Close');
    await tap('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Back room');
  });
});
