import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { askToConfirm } from '../../lib/feedback/askToConfirm';
import '../../lib/i18n/i18n';
import { duration } from '../../lib/theme/tokens';
import { Sheet } from './Sheet';

jest.mock('./SheetPanel', () => ({ __esModule: true, default: ({ children }) => children }));
jest.useFakeTimers();
// Jest's Modal obeys the `aria-hidden` meant for browsers, which a phone's ignores.
configure({ defaultIncludeHiddenElements: true });

const sheets = ({ outer, inner }) => (
  <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
    <Sheet title="Sort" visible={outer}>
      <Sheet title="Town" visible={inner} />
    </Sheet>
  </SafeAreaInsetsContext>
);
const slide = () => act(async () => jest.advanceTimersByTime(duration.normal));
const titles = () => screen.queryAllByText(/Sort|Town/).map(({ props }) => props.children);

test('two sheets that are closed together leave one after the other, the upper one first', async () => {
  render(sheets({ outer: true, inner: false }));
  await slide();
  screen.rerender(sheets({ outer: true, inner: true }));
  await slide();
  expect(titles()).toEqual(['Sort', 'Town']);

  screen.rerender(sheets({ outer: false, inner: false }));
  await slide();
  expect(titles()).toEqual(['Sort']);
  await slide();
  expect(titles()).toEqual([]);
});

test('a question asked over a sheet is answered there', async () => {
  const onAnswer = jest.fn();
  render(sheets({ outer: true, inner: false }));
  await act(async () => void askToConfirm({ title: 'Locate?', message: 'Once.', confirmLabel: 'Yes' }).then(onAnswer));
  await act(async () => fireEvent.press(screen.getByText('Yes')));

  expect(onAnswer).toHaveBeenCalledWith(true);
  expect(screen.queryByText('Locate?')).toBeNull();
});
