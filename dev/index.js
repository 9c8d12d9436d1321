import os from 'node:os';
import concurrently from 'concurrently';
import { readDevConfig } from '../services/api/dev/config.js';
import { createDatabaseIfMissing } from '../services/api/dev/databases.js';
import { PARTICIPANT_LOGINS, TEAM_LOGINS } from '../services/api/dev/logins.js';
import { runEntryPoint } from '../services/api/src/processLifecycle.js';

// Offline mode keeps Expo's command line from contacting its hosted services, which are not used.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

function findLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? 'localhost';
}

function printInstructions({ localApiUrl, phoneApiUrl }) {
  const participantLines = PARTICIPANT_LOGINS.map(
    login => `  ${login.phoneE164}  ${login.description}`
  );
  const teamLines = TEAM_LOGINS.map(login => `  ${login.email}  ${login.password}`);
  console.log(`
App preview    http://localhost:8082/?apiUrl=${localApiUrl}
Team console   http://localhost:5173/console/
API reference  ${localApiUrl}/docs
Metro          http://${findLanAddress()}:8081 (for a development build, which calls ${phoneApiUrl})

App logins, or sign up with any US number. Each SMS code is printed below.
${participantLines.join('\n')}

Console logins
${teamLines.join('\n')}
`);
}

await runEntryPoint(async () => {
  const { databaseUrl, port } = readDevConfig();
  await createDatabaseIfMissing(databaseUrl);
  const localApiUrl = `http://localhost:${port}`;
  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${findLanAddress()}:${port}`;
  printInstructions({ localApiUrl, phoneApiUrl });

  const environmentByWorkspace = {
    api: { HOST: process.env.HOST ?? '0.0.0.0' },
    web: { API_URL: localApiUrl },
    mobile: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: phoneApiUrl },
    preview: EXPO_ENVIRONMENT,
  };
  const commands = Object.entries(environmentByWorkspace).map(([name, env]) => ({
    name,
    env,
    command: `npm run --silent dev -w @nosenote/${name}`,
  }));
  const { result } = concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    prefixColors: 'auto',
  });
  // The failed command has already printed its own error.
  await result.catch(() => process.exit(1));
});
