import { create } from 'axios';

import { createTileClient } from './tileClient';

jest.mock('axios', () => ({ create: jest.fn(), isAxiosError: (error) => error.isAxiosError }));

it('sets a timeout, which axios lacks by default', () => {
  createTileClient('Waybead/1');

  expect(create.mock.calls[0][0].timeout).toBe(20_000);
});

it('calls a timeout a stall', async () => {
  create.mockReturnValue({
    get: () => Promise.reject({ isAxiosError: true, code: 'ECONNABORTED' }),
  });

  await expect(createTileClient('Waybead/1').get('url')).rejects.toThrow('stopped answering');
});
