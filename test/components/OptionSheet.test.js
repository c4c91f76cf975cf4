import { fireEvent, render, screen } from '@testing-library/react-native';
import OptionSheet from '../../src/components/OptionSheet';
import '../../src/i18n';
import { formatIntervalAmount } from '../../src/i18n/format';
import { ThemeProvider } from '../../src/theme';

const OPTIONS = Array.from({ length: 15 }, (_, amount) => ({
  value: amount,
  label: 'Captan',
  detail: formatIntervalAmount({ amount, unit: 'days' }),
}));

test('a typed space matches the no-break space of an interval', async () => {
  render(
    <ThemeProvider name="reader">
      <OptionSheet title="Products" options={OPTIONS} onClose={jest.fn()} />
    </ThemeProvider>,
  );
  fireEvent.changeText(await screen.findByLabelText('Filter'), '14 days');
  expect(await screen.findAllByRole('radio')).toHaveLength(1);
});
