import { riverWalk } from '@dev/testing/fixtures';
import { install } from '@dev/testing/headless';
import { launch, press, screen } from '@dev/testing/screens';

describe('a database that will not open', () => {
  async function launchWithBrokenDatabase() {
    const { phone } = await install({ roadbooks: [riverWalk] });
    phone.sqlite.failOn(/./);
    await launch(phone);
    return phone;
  }

  it('gets a recovery screen', async () => {
    await launchWithBrokenDatabase();

    expect(screen.getByText('Your roadbooks could not be opened')).toBeVisible();
  });

  it('still has its roadbooks when a later try works', async () => {
    const phone = await launchWithBrokenDatabase();
    phone.sqlite.failOn(null);

    await press('Try again');

    expect(screen.getByText('River walk')).toBeVisible();
  });
});

describe('a screen that throws', () => {
  // React logs the error that the boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());

  async function crashTheRideScreen() {
    const { phone, roadbookId } = await install({ roadbooks: [riverWalk] });
    jest.spyOn(phone.services, 'keepAwake').mockImplementationOnce(() => {
      throw new Error('No window');
    });
    await launch(phone, `/roadbook/${roadbookId}`);
    await press('Navigate');
  }

  it('gets a recovery screen', async () => {
    await crashTheRideScreen();

    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  it('leads back to the ride', async () => {
    await crashTheRideScreen();

    await press('Try again');

    expect(screen.getByText(/^(1\/3 · Gate|Return to ride)$/)).toBeVisible();
  });
});

it('offers another try when a screen’s data cannot be read', async () => {
  const { phone } = await install({ roadbooks: [riverWalk] });
  phone.sqlite.failOn(/FROM roadbooks/);
  await launch(phone);
  phone.sqlite.failOn(null);

  await press('Try again');

  expect(screen.getByText('River walk')).toBeVisible();
});

it('shows the list for a link that it does not know', async () => {
  const { phone } = await install();

  await launch(phone, '/nowhere');

  expect(screen.getByRole('heading', { name: 'Roadbooks' })).toBeVisible();
});
