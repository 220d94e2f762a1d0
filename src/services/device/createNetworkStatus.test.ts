import { createNetworkStatus } from './createNetworkStatus';

function setUpNetwork() {
  const library = { addEventListener: jest.fn(), configure: jest.fn() };
  return {
    library,
    network: createNetworkStatus(library, 'https://api.example.com'),
  };
}

it("probes the app's own server", () => {
  const { library } = setUpNetwork();

  expect(library.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/health',
      useNativeReachability: false,
    }),
  );
});

it('does not reconfigure the library for a subscriber', () => {
  const { library, network } = setUpNetwork();

  network.subscribe(jest.fn());

  expect(library.configure).toHaveBeenCalledTimes(1);
});

it.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'reports isConnected %s and isInternetReachable %s as isOnline %s',
  (isConnected, isInternetReachable, expected) => {
    const { library, network } = setUpNetwork();
    const listener = jest.fn();
    network.subscribe(listener);
    const [emitState] = library.addEventListener.mock.calls[0];

    emitState({ isConnected, isInternetReachable });

    expect(listener).toHaveBeenCalledWith(expected);
  },
);
