const BYTES_PER_MEGABYTE = 1_000_000;

export interface Bundle {
  name: string;
  sizeBytes: number;
  maxMegabytes: number;
  /** The source map's `sources`: paths from the project root, such as "/src/AppRoot.tsx". */
  modulePaths?: string[];
}

export function formatBundleSize({ name, sizeBytes, maxMegabytes }: Bundle): string {
  return `${name} bundle: ${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(2)} MB (limit ${maxMegabytes} MB)`;
}

function findModuleProblems(name: string, modulePaths: string[]): string[] {
  // If the format of the paths changed, the search for "/dev/" would pass without checking anything.
  if (!modulePaths.includes('/index.tsx'))
    return [`The ${name} source map does not list /index.tsx`];

  return modulePaths
    .filter((modulePath) => modulePath.startsWith('/dev/'))
    .map((modulePath) => `The ${name} bundle contains the development module ${modulePath}`);
}

/** Returns one message for each reason that `bundle` must not be released. */
export function findBundleProblems({
  name,
  sizeBytes,
  maxMegabytes,
  modulePaths,
}: Bundle): string[] {
  const problems = modulePaths ? findModuleProblems(name, modulePaths) : [];
  if (sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
    problems.push(`The ${name} bundle is larger than ${maxMegabytes} MB`);
  }
  return problems;
}
