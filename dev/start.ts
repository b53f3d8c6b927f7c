/** `npm run dev`: the hub, a mailbox, the scripted model, this computer, Metro and the preview. */
import { stripVTControlCharacters } from 'node:util';

import { startDevComputer } from './dev-computer';
import { ensureDevAccount, loadDevSecrets } from './dev-state';
import type { CleanupStack } from './harness/cleanup';
import { ensureDevDatabase } from './harness/database';
import { startHub } from './harness/hub';
import { startMailbox } from './harness/mailbox';
import { runMain } from './harness/main';
import { findFreePort, LOOPBACK_ADDRESS } from './harness/network';
import {
  getPythonExecutable,
  PrerequisiteError,
  REPOSITORY_DIRECTORY,
} from './harness/prerequisites';
import { ManagedProcess } from './harness/process';
import { startPreview } from './preview/server';
import { startScriptedModel } from './scripted-model/server';

const DEFAULT_PORTS = { HUB_PORT: 8000, PREVIEW_PORT: 5173, METRO_PORT: 8081 };

async function choosePort(
  variable: keyof typeof DEFAULT_PORTS,
): Promise<number> {
  const port = Number(process.env[variable] ?? DEFAULT_PORTS[variable]);
  return findFreePort(port).catch(() => {
    throw new PrerequisiteError(
      `Port ${port} isn't free. Stop what uses it, or set ${variable}.`,
    );
  });
}

function createLogger(name: string): (line: string) => void {
  return line => {
    // Leaves out blank lines and Metro's logo.
    if (/\w/.test(stripVTControlCharacters(line))) {
      console.log(`[${name}] ${line}`);
    }
  };
}

function startMetro(cleanup: CleanupStack, port: number): void {
  const log = createLogger('metro');
  const metro = new ManagedProcess(
    process.execPath,
    [
      ...['node_modules/react-native/cli.js', 'start', '--no-interactive'],
      ...['--host', LOOPBACK_ADDRESS, '--port', String(port)],
    ],
    {
      cwd: REPOSITORY_DIRECTORY,
      onLine: log,
    },
  );
  cleanup.add(metro).result.then(({ exitCode }) => {
    if (exitCode) {
      log(`Stopped with status ${exitCode}.`);
    }
  });
}

runMain(async cleanup => {
  getPythonExecutable('reachdeck-hub');
  const hubPort = await choosePort('HUB_PORT');
  const previewPort = await choosePort('PREVIEW_PORT');
  const metroPort = await choosePort('METRO_PORT');
  const databaseUrl = await ensureDevDatabase();
  const secrets = await loadDevSecrets();
  console.log('Starting Reachdeck…');

  const logMail = createLogger('mail');
  const mailbox = cleanup.add(
    await startMailbox(({ to, subject, text }) =>
      `To ${to}: ${subject}\n${text}`.split('\n').forEach(logMail),
    ),
  );
  const hub = cleanup.add(
    await startHub({
      databaseUrl,
      mailbox,
      port: hubPort,
      secretKey: secrets.secretKey,
      allowedOrigins: ['localhost', LOOPBACK_ADDRESS].map(
        host => `http://${host}:${previewPort}`,
      ),
      onLine: createLogger('hub'),
    }),
  );
  await ensureDevAccount(hub.url, secrets);

  const model = await startScriptedModel();
  cleanup.defer(model.close);
  const screenDescription = await startDevComputer(cleanup, {
    hubUrl: hub.url,
    credentials: secrets,
    model,
    onLine: createLogger('computer'),
  });

  const hubUrl = `http://localhost:${hubPort}`;
  const preview = await startPreview({ port: previewPort, hubUrl });
  cleanup.defer(preview.close);
  startMetro(cleanup, metroPort);

  console.log(`
  Preview         ${preview.url}
  Email           ${secrets.email}
  Password        ${secrets.password}

  Hub             ${hubUrl}
  Metro           http://localhost:${metroPort}
  Scripted model  ${model.url}
  Computer        online, with a real shell and ${screenDescription}
  Its commands    npm run reachdeck -- --help
  Mailbox         emailed codes are printed here

  Ctrl-C stops everything.
`);

  const { exitCode } = await hub.process.result;
  if (exitCode) {
    throw new PrerequisiteError(`The hub stopped with status ${exitCode}.`);
  }
});
