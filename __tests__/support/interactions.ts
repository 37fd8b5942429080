import {fireEvent, screen} from '@testing-library/react-native';

/** Waits until the button is there and enabled. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', {name, disabled: false}));
}

export async function chooseOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', {name}));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Of two tabs with one name, the last is that of the screen on top. */
export async function pressTab(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('tab', {name})).at(-1));
}

/** Waits until the switch is there and enabled. */
export async function toggleSwitch(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('switch', {name, disabled: false}));
}
