import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { phone } from './nativePhone';

// The app's store lives as long as its script, so each test file is one fresh install.
const register = jest.spyOn(AppRegistry, 'registerComponent');
const complaints = jest.spyOn(console, 'error');
beforeAll(() => void require('../../index'));
afterEach(() => expect(complaints).not.toHaveBeenCalled());

/** Time passes for the phone and for the app's timers. */
export const wait = (ms) =>
  act(async () => {
    await jest.advanceTimersByTimeAsync(ms);
    await phone.runUntil(Date.now(), () => jest.advanceTimersByTimeAsync(0));
  });

/** Does something to the phone, and gives the app a second to show it. */
export async function happen(action) {
  await act(async () => void action());
  await wait(1000);
}

/** Shows a root component by its name, as an Activity does. */
export async function openActivity(name) {
  const [, provider] = register.mock.calls.findLast(([registered]) => registered === name);
  const Root = provider();
  await render(<Root />);
  await wait(1000);
}

export async function press(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await wait(1000);
}

/** Goes to the next armed ring. The app's timers are skipped, as Android stops them in the background. */
export const sleepUntilAlarm = () => happen(() => jest.setSystemTime(phone.world.armed.ring));
