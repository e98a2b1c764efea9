/** Every request of the app goes here, in place of the network. */
export const mockCall = jest.fn();
