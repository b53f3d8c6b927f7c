import { startFakeServer } from './fake-server';
import { startPreview } from './preview/server';
import { createSampleHub } from './sample-hub';
import { playSampleJobs } from './sample-jobs';

async function main(): Promise<void> {
  const hub = createSampleHub();
  playSampleJobs(hub.jobs);
  const server = await startFakeServer(hub);
  const preview = await startPreview({ port: 0, hubUrl: server.url });
  console.log(`Preview on the scripted fake server: ${preview.url}`);
  console.log(`Email: ${hub.account.email}`);
  console.log(`Password: ${hub.password}`);
  console.log(`Emailed code: ${hub.code}`);
}

void main();
