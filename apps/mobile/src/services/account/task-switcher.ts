import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Android has one flag for this and for screenshots, so it stops both. */
export async function hideInTaskSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    // A reopened app has a new window, while the library remembers the flag from the old one.
    await ScreenCapture.allowScreenCaptureAsync();
    if (hidden) await ScreenCapture.preventScreenCaptureAsync();
  } else if (hidden) {
    await ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
  } else {
    await ScreenCapture.disableAppSwitcherProtectionAsync();
  }
}
