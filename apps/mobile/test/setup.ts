import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// SQLite and the server answer in their own time, so screens also redraw between a test's steps.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
