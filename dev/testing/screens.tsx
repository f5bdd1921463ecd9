import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import type { Position } from '@core/geo/position';
import type { Fix } from '@core/ride/fix';
import { fixAt } from '@dev/samples/terrain';
import type { Conditions } from '@dev/standIns/conditions';
import type { NodePhone } from '@dev/standIns/nodePhone';
import { Providers } from '@features/shell/Providers';

import { riverWalk } from './fixtures';
import { install, restart, type Setup } from './headless';

export { screen };

/** Long enough for any move in the tests not to look like a GPS jump. */
const TIME_TO_MOVE_MS = 60_000;

/** Lets time pass, and the app finish what it was doing. */
export async function wait(ms = 100): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Does something outside the app, and lets the app react. */
export async function happen(event: () => unknown): Promise<void> {
  await act(async () => void (await event()));
  await wait();
}

/** Starts the app's real routes in a new process on `phone`. */
export async function launch(phone: NodePhone, initialUrl = '/'): Promise<void> {
  const app = restart(phone);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Providers app={app} mapFrame={phone.map.Frame}>
      {children}
    </Providers>
  );
  renderRouter('./app', { initialUrl, wrapper });
  await wait();
}

export async function openApp(setup: Setup = {}): Promise<NodePhone> {
  const { phone } = await install(setup);
  await launch(phone);
  return phone;
}

export async function openDetail(setup: Setup = {}): Promise<NodePhone> {
  const { phone, roadbookId } = await install({ roadbooks: [riverWalk], ...setup });
  await launch(phone, `/roadbook/${roadbookId}`);
  return phone;
}

export async function openRide(setup: Setup = {}): Promise<NodePhone> {
  const phone = await openDetail(setup);
  await press('Navigate');
  return phone;
}

/** A killed process writes nothing more, not even as its screens unmount. */
export async function killAndReopen(phone: NodePhone): Promise<void> {
  phone.sqlite.failOn(/./);
  screen.unmount();
  await jest.advanceTimersByTimeAsync(0);
  phone.sqlite.failOn(null);
  await launch(phone);
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = screen.getByRole(role, { name });
  // Some controls wait out a double tap, which takes less time than reading them does.
  if (control.props.accessibilityState?.disabled) await wait(500);
  await userEvent.press(control);
  await act(async () => finishClosingModals());
  await wait();
}

/** iOS reports when a modal has gone. React Native's test double does not. */
function finishClosingModals(): void {
  for (const { props } of screen.UNSAFE_queryAllByType(Modal)) {
    if (props.visible === false) props.onDismiss?.();
  }
}

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export function change(phone: NodePhone, conditions: Partial<Conditions>): Promise<void> {
  return happen(() => phone.conditions.setState(conditions));
}

/** A minute later, the receiver reports `position`. */
export function moveTo(phone: NodePhone, position: Position, more?: Partial<Fix>): Promise<void> {
  phone.clock.skip(TIME_TO_MOVE_MS);
  return happen(() => phone.location.report(fixAt(position, phone.clock.now(), more)));
}

/** The figure shown over `label`, such as "1.2 km". */
export function reading(label: string): string {
  const spoken: string = screen.getByLabelText(new RegExp(`^${label}: `)).props['aria-label'];
  return spoken.slice(`${label}: `.length);
}

/** The labels of the rows in a list of waypoints. */
export function waypointRows(): string[] {
  const rows = screen.queryAllByRole('button', { name: /^Waypoint \d/ });
  return rows.map((row) => row.props.accessibilityLabel);
}

export function waypointNames(): (string | undefined)[] {
  return waypointRows().map((label) => label.split(', ')[1]);
}
