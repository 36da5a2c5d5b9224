import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { View } from 'react-native';
import { AppProviders } from '@/components/shell/AppProviders';
import { parsePath } from './geometry';
import { createTestPhone } from './testPhone';

const routes = getMockContext('src/app');
const phones = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.dispose()));

const VIEW_ADAPTERS = {
  MapView: (props) => <View testID="map" {...props} />,
  DayPicker: (props) => <View testID="day-picker" {...props} />,
};

export async function createPhone(server, user) {
  const phone = await createTestPhone(server, user);
  phones.push(phone);
  return phone;
}

/** Renders the app's real routes. */
export function launchApp(phone, path = '/') {
  render(
    <AppProviders adapters={{ ...phone.adapters, ...VIEW_ADAPTERS }}>
      <ExpoRoot context={routes} location={path} />
    </AppProviders>,
  );
  // Updates come from real sockets at any time, so they cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return phone;
}

export async function openApp(server, user, path) {
  return launchApp(await createPhone(server, user), path);
}

/** Opens a screen of `robot` as its owner, with the robot in Bluetooth range. */
export async function openNearRobot(server, robot, screenName) {
  const phone = await createPhone(server, robot.owner);
  const mower = phone.addMower(robot.device);
  return { mower, phone: launchApp(phone, `${robot.path}/${screenName}`) };
}

export function waitForPushRegistration(server, user) {
  return waitFor(async () =>
    expect(
      await server.runSql('select from push_tokens where user_id = $1', [user.id]),
    ).toHaveLength(1),
  );
}

export async function expectText(...texts) {
  for (const text of texts) expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

export async function expectLabel(label) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

export function expectNoText(text) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

/** Waits until each text is shown and enabled, and presses it. */
export async function pressTexts(...texts) {
  for (const text of texts) {
    await waitFor(() => expect(screen.getAllByText(text).at(-1)).toBeEnabled());
    await act(async () => fireEvent.press(screen.getAllByText(text).at(-1)));
  }
}

export async function pressControl(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

export function listMapShapes(idPrefix) {
  return screen.getByTestId('map').props.shapes.filter(({ id }) => id.startsWith(idPrefix));
}

/** Taps the map at each point of a path such as "0,0 4,0". */
export async function tapMap(pathText) {
  for (const position of parsePath(pathText))
    await act(async () => screen.getByTestId('map').props.onPress(position));
}
