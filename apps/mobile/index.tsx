import { z } from 'zod';

import { createPhoneServices } from './src/services/phone';
import { startApp } from './src/start';

const serverUrl = z
  .url('Set EXPO_PUBLIC_SERVER_URL when building the app')
  .parse(process.env.EXPO_PUBLIC_SERVER_URL);

startApp(createPhoneServices(serverUrl));
