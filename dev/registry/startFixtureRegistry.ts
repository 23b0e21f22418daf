import { createServer, type ServerResponse } from 'node:http';

import type { DeviceSystem } from '../device/DeviceSystem';
import { listenOnLoopback, type LoopbackServer } from '../host/listenOnLoopback';
import { getFixtureArchive } from './fixtureArchives';
import {
  findFixturePackage,
  FIXTURE_PACKAGES,
  type FixturePackage,
  getFixturePubspec,
} from './fixturePackages';

const PACKAGE_ROUTE = /^\/api\/packages\/(\w+)$/;
const ARCHIVE_ROUTE = /^\/archives\/(\w+)-(.+)\.tar\.gz$/;

/** A Dart package registry for the app's search and for the real `dart pub`. */
export function startFixtureRegistry(system: DeviceSystem, port: number): Promise<LoopbackServer> {
  const server = createServer((request, response) => {
    const { isOnline, registryMode } = system.conditions;
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (!isOnline) request.socket.destroy();
    else if (registryMode === 'serverError') sendError(response, 500);
    else if (registryMode === 'ok') {
      routeRequest(
        new URL(request.url ?? '/', `http://127.0.0.1:${request.socket.localPort ?? port}`),
        response,
      );
    }
    // In timeout mode the request stays unanswered.
  });
  return listenOnLoopback(server, port);
}

function routeRequest({ pathname, searchParams, origin }: URL, response: ServerResponse): void {
  const [, name = '', version] = PACKAGE_ROUTE.exec(pathname) ?? ARCHIVE_ROUTE.exec(pathname) ?? [];
  const fixture = findFixturePackage(name);
  if (pathname === '/api/search') sendJson(response, 200, searchPackages(searchParams.get('q') ?? ''));
  else if (!fixture) sendError(response, 404);
  else if (version === undefined) sendJson(response, 200, describePackage(fixture, origin));
  else if (version in fixture.versions) response.end(getFixtureArchive(fixture, version).bytes);
  else sendError(response, 404);
}

/** Matches in names come before matches in descriptions. */
function searchPackages(query: string): object {
  const term = query.toLowerCase();
  const matches = new Set([
    ...FIXTURE_PACKAGES.filter(({ name }) => name.includes(term)),
    ...FIXTURE_PACKAGES.filter(({ description }) => description.toLowerCase().includes(term)),
  ]);
  return { packages: [...matches].map(({ name }) => ({ package: name })) };
}

function describePackage(fixture: FixturePackage, origin: string): object {
  const versions = Object.keys(fixture.versions).map((version) => ({
    version,
    pubspec: getFixturePubspec(fixture, version),
    archive_url: `${origin}/archives/${fixture.name}-${version}.tar.gz`,
    archive_sha256: getFixtureArchive(fixture, version).sha256,
  }));
  return { name: fixture.name, latest: versions.at(-1), versions };
}

function sendError(response: ServerResponse, status: number): void {
  sendJson(response, status, { error: { code: String(status), message: `Fixture status ${status}` } });
}

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}
