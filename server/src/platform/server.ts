import type { AddressInfo } from 'node:net';
import { blameSetting } from './errors';
import type { Feature } from './feature';
import { createHttpServer } from './http/httpServer';
import { withServerRoutes } from './http/serverRoutes';
import { serveWebApp } from './http/webApp';
import { JobRunner } from './jobs/runner';
import { scheduleSweep, sweep } from './jobs/sweep';
import { closePlatform, listeningUrl, openPlatform } from './platform';
import type { PlatformOptions } from './platform';
import { Deliveries } from './sockets/deliveries';
import { mountSockets } from './sockets/endpoint';
import { rollCallReceivers } from './sockets/rollCall';
import { socketReceivers } from './sockets/signals';
import { transact } from './work';
import type { Platform } from './work';

/** Connections that may wait to be accepted. A company's phones come at once, and Node allows 511. */
const BACKLOG = 4096;

export interface ServerOptions extends PlatformOptions {
  /** The folder of the web export; without it, only the API is served. */
  webRoot?: string;
  /** What the build derived from the reply types, for `/openapi.json`. */
  replySchemasFile?: string;
  /** Off, timed work runs only at `jobs.runDue()`: for a clock that is moved by hand. */
  looksForJobs?: boolean;
}

export interface RunningServer {
  url: string;
  platform: Platform;
  jobs: JobRunner;
  /** Finishes the requests and jobs under way, then lets go of the database. */
  stop(): Promise<void>;
}

export async function runServer(options: ServerOptions): Promise<RunningServer> {
  const platform = await openPlatform(options);
  try {
    return await serve(platform, options);
  } catch (error) {
    await closePlatform(platform);
    throw error;
  }
}

async function serve(platform: Platform, options: ServerOptions) {
  const { features, settings, webRoot, replySchemasFile, looksForJobs = true } = options;
  const all = <Part>(part: (feature: Feature) => Part[] | undefined) =>
    features.flatMap((feature) => part(feature) ?? []);

  const http = createHttpServer(
    platform,
    withServerRoutes(
      all(({ routes }) => routes),
      replySchemasFile,
    ),
  );
  await mountSockets(
    http,
    platform,
    all(({ socketEvents }) => socketEvents),
  );
  for (const feature of features) await feature.mount?.(http, platform);
  if (webRoot) await http.register(serveWebApp, { root: webRoot });

  const deliveries = new Deliveries(platform, [
    ...socketReceivers,
    ...rollCallReceivers,
    ...all((feature) => feature.receivers),
  ]);
  await platform.bus.subscribe({
    receive: (messages) => messages.forEach((message) => deliveries.receive(message)),
    missed: () => platform.sockets.restartAll(),
  });

  await transact(platform, (work) => scheduleSweep(work, work.now));
  await http
    .listen({ host: settings.host, port: settings.port, backlog: BACKLOG })
    .catch(blameSetting('HOST or PORT'));
  const url = listeningUrl(settings.host, (http.server.address() as AddressInfo).port);
  platform.publicUrl = settings.publicUrl ?? url;
  const jobs = new JobRunner(platform, [sweep, ...all((feature) => feature.jobs)]);
  if (looksForJobs) jobs.start();

  async function stop() {
    await Promise.all([http.close(), jobs.stop()]);
    await deliveries.stop();
    await closePlatform(platform);
  }
  return { url, platform, jobs, stop };
}
