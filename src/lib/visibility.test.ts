import { AppState } from 'react-native';

import { visibility } from './visibility';

function changesAfter(...states) {
  const changes = [];
  visibility.watch((isInBackground) => changes.push(isInBackground));
  states.forEach(AppState.addEventListener.mock.calls[0][1]);
  return changes;
}

it('reports leaving and returning once each', () => {
  expect(changesAfter('inactive', 'background', 'inactive', 'active')).toEqual([true, false]);
});

it('does not take iOS’s inactive state for the background', () => {
  expect(changesAfter('inactive', 'active')).toEqual([]);
});
