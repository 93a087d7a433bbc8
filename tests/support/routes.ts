import { globSync } from 'node:fs';

const MANAGER_TABS = ['/live', '/alerts', '/rota', '/admin'];

/** Returns the pattern of each signed-in route in `app/`, such as `/visits/[visitId]`. */
export function listRoutePatterns(): { carer: string[]; manager: string[] } {
  const patterns = { carer: [] as string[], manager: [] as string[] };
  for (const file of globSync('**/*.tsx', { cwd: 'app/(staff)', exclude: ['**/_layout.tsx'] })) {
    const pattern = `/${file}`.replace(/\/\(\w+\)/g, '').replace(/(\/index)?\.tsx$/, '');
    const isForManager = file.startsWith('(manager)') || MANAGER_TABS.includes(pattern);
    patterns[isForManager ? 'manager' : 'carer'].push(pattern);
  }
  return patterns;
}

/** A parameter that `parameters` lacks becomes "unknown". */
export function fillRoutePattern(pattern: string, parameters: Record<string, string>): string {
  return pattern.replace(/\[(\w+)\]/g, (_, name: string) => parameters[name] ?? 'unknown');
}
