// Runs the demo server and Expo side by side, each reloading when its code changes.
import concurrently from 'concurrently';

const { result } = concurrently(
  [
    { name: 'server', command: 'node --watch apps/server/bin/screen-park-golf.js demo' },
    {
      name: 'app',
      command: 'npm exec -w apps/mobile -- expo start --web',
      env: {
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
await result.catch(() => process.exit(1));
