import axios, { isAxiosError } from 'axios';
import { z } from 'zod';

import { CommonError } from '../core/AppError';
import { throwIfCancelled } from '../core/cancellation';
import { createOfflineError, type NetworkStatus } from '../core/NetworkStatus';
import { DependencyError } from './DependencyError';

const REQUEST_TIMEOUT_MS = 15_000;

export const dependencyNameSchema = z.string().regex(/^[a-zA-Z_]\w{0,63}$/);

const searchResponseSchema = z.object({ packages: z.array(z.object({ package: dependencyNameSchema })) });

const optionalText = z.string().nullable().catch(null);
const packageResponseSchema = z.object({
  isDiscontinued: z.boolean().default(false),
  latest: z.object({
    version: z.string(),
    pubspec: z.object({
      description: optionalText,
      environment: z.object({ sdk: optionalText }).catch({ sdk: null }),
      dependencies: z.record(z.string(), z.unknown()).catch({}),
      flutter: z
        .object({ plugin: z.object({}) })
        .nullable()
        .catch(null),
    }),
  }),
});

export interface RegistryPackage {
  name: string;
  latestVersion: string;
  description: string;
  sdkConstraint: string | null;
  dependencyNames: string[];
  isPlugin: boolean;
  isDiscontinued: boolean;
}

export function isOfflineError(error: unknown): boolean {
  return error instanceof CommonError && error.code === 'offline';
}

/** Reads the Dart package registry. Offline, slow and refused requests all reject with `offline`. */
export class RegistryClient {
  constructor(
    private readonly registryUrl: string,
    private readonly network: Pick<NetworkStatus, 'assertOnline'>,
    private readonly timeoutMs = REQUEST_TIMEOUT_MS,
  ) {}

  /** The names of the best matches. */
  async searchPackages(query: string, signal?: AbortSignal): Promise<string[]> {
    const path = `/api/search?q=${encodeURIComponent(query)}`;
    const { packages } = await this.fetchJson(path, searchResponseSchema, query, signal);
    return packages.map((result) => result.package);
  }

  async getPackage(name: string, signal?: AbortSignal): Promise<RegistryPackage> {
    const path = `/api/packages/${encodeURIComponent(name)}`;
    const { latest, isDiscontinued } = await this.fetchJson(path, packageResponseSchema, name, signal);
    const { description, environment, dependencies, flutter } = latest.pubspec;
    return {
      name,
      latestVersion: latest.version,
      description: description?.replace(/\s+/g, ' ').trim() ?? '',
      sdkConstraint: environment.sdk,
      dependencyNames: Object.keys(dependencies),
      isPlugin: flutter !== null,
      isDiscontinued,
    };
  }

  getPackagePageUrl(name: string): string {
    return `${this.registryUrl}/packages/${encodeURIComponent(name)}`;
  }

  private async fetchJson<Body>(
    path: string,
    schema: z.ZodType<Body>,
    resource: string,
    signal?: AbortSignal,
  ) {
    this.network.assertOnline(resource);
    try {
      const { data } = await axios.get<unknown>(this.registryUrl + path, { timeout: this.timeoutMs, signal });
      return schema.parse(data);
    } catch (error) {
      throwIfCancelled(signal);
      if (isAxiosError(error) && error.response?.status === 404) {
        throw new DependencyError('packageNotFound', `GET ${path} returned 404`, { name: resource });
      }
      // A body of another shape is usually the sign-in page of a captive portal.
      throw isAxiosError(error) || error instanceof z.ZodError ? createOfflineError(resource) : error;
    }
  }
}
