import { fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Profiler, useState, type ReactNode } from 'react';

import { OverlayProvider } from '@/components/shared/OverlayProvider';
import { Sheet } from '@/components/shared/Sheet';
import { TextField } from '@/components/shared/TextField';

function NameSheet(): ReactNode {
  const [name, setName] = useState('Nort');

  return (
    <Sheet title="Rename" onClose={noop}>
      <TextField label="Name" value={name} onChangeText={setName} />
    </Sheet>
  );
}

it('holds the typed text from the first commit after a keystroke in a sheet', async () => {
  const readValueOnCommit = jest.fn();
  render(
    <Profiler id="sheet" onRender={readValueOnCommit}>
      <NameSheet />
    </Profiler>,
    { wrapper: OverlayProvider },
  );
  const input = await screen.findByLabelText('Name');
  readValueOnCommit.mockClear().mockImplementation(() => input.props.value);

  fireEvent.changeText(input, 'North');

  expect(readValueOnCommit).toHaveNthReturnedWith(1, 'North');
});

it('returns to its value when the parent rejects the typed text', () => {
  render(<TextField label="Name" value="North" onChangeText={noop} />);

  fireEvent.changeText(screen.getByLabelText('Name'), 'North!');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('North');
});
