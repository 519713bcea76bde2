import { View } from 'react-native';

/** A test shows the camera a code with `fireEvent(screen.getByTestId('viewfinder'), 'code', code)`. */
function Viewfinder(props) {
  return <View testID="viewfinder" {...props} />;
}

export function fakeCounterServices() {
  return {
    scanner: {
      askPermission: jest.fn(async () => true),
      hasPermission: jest.fn(async () => true),
      Viewfinder,
    },
    haptics: { tick: jest.fn(), buzz: jest.fn() },
    runInBackground: jest.fn(),
  };
}
