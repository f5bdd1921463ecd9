import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { LocationAccess } from '@core/ports/location';
import type { Services } from '@core/ports/services';

export function createLocationAccess(services: Services) {
  const { location } = services;
  const store = createStore<LocationAccess>(() => ({
    foreground: 'unasked',
    background: 'unasked',
  }));
  let openDialogs = 0;

  async function refresh(): Promise<void> {
    const access = await location.checkAccess();
    if (!shallow(access, store.getState())) store.setState(access);
  }

  async function ask(showDialog: () => Promise<unknown>): Promise<void> {
    openDialogs += 1;
    try {
      await showDialog();
    } finally {
      openDialogs -= 1;
    }
    await refresh();
  }

  return {
    store,
    refresh,

    /** Android's permission dialogs look to us like the user leaving the app. */
    isAsking: () => openDialogs > 0,

    async askForForeground(): Promise<void> {
      await refresh();
      if (store.getState().foreground === 'unasked') await ask(location.askForForeground);
    },

    askForBackground: () => ask(location.askForBackground),
    askToNotify: () => ask(services.askToNotify),
  };
}

export type Access = ReturnType<typeof createLocationAccess>;
