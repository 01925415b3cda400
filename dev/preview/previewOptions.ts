const ACCESS_SCENARIOS = ['granted', 'denied', 'limited', 'limited-empty'] as const;

const SCENARIOS = [
  ...ACCESS_SCENARIOS,
  'empty',
  'slow',
  'favorite-write-failure',
  'read-failure',
  'deletion-failure',
  'storage-read-failure',
  'storage-write-failure',
  'android',
] as const;

const MAX_ASSET_COUNT = 200_000;
const MAX_ALBUM_COUNT = 5000;

export type Scenario = (typeof SCENARIOS)[number];

export interface PreviewOptions {
  scenarios: ReadonlySet<Scenario>;
  assetCount: number | undefined;
  albumCount: number | undefined;
}

function parseScenario(name: string): Scenario {
  const scenario = SCENARIOS.find((candidate) => candidate === name);
  if (!scenario) throw new Error(`Unknown scenario "${name}". Use: ${SCENARIOS.join(', ')}.`);
  return scenario;
}

function parseScenarios(parameters: URLSearchParams): Set<Scenario> {
  const names = parameters.getAll('scenario').flatMap((value) => value.split(','));
  const scenarios = new Set(
    names
      .map((name) => name.trim())
      .filter(Boolean)
      .map(parseScenario),
  );
  const accessScenarios = ACCESS_SCENARIOS.filter((scenario) => scenarios.has(scenario));
  if (accessScenarios.length > 1) {
    throw new Error(`These scenarios exclude each other: ${accessScenarios.join(', ')}.`);
  }
  return scenarios;
}

function parseCount(
  parameters: URLSearchParams,
  name: string,
  maximum: number,
): number | undefined {
  const value = parameters.get(name);
  if (value === null) return undefined;
  if (!/^\d+$/.test(value) || Number(value) > maximum) {
    throw new Error(`${name} must be an integer from 0 to ${maximum}, but is "${value}".`);
  }
  return Number(value);
}

/** Throws an error that names the invalid parameter of `queryString`. */
export function parsePreviewOptions(queryString: string): PreviewOptions {
  const parameters = new URLSearchParams(queryString);
  return {
    scenarios: parseScenarios(parameters),
    assetCount: parseCount(parameters, 'assetCount', MAX_ASSET_COUNT),
    albumCount: parseCount(parameters, 'albumCount', MAX_ALBUM_COUNT),
  };
}
