import { execFileSync } from 'node:child_process';

import { z } from 'zod';

// Keeps each command line within the operating system's length limit.
const BATCH_SIZE = 500;

const predictionSchema = z.object({
  isVehicle: z.boolean(),
  damageType: z.string(),
  severity: z.number(),
  confidence: z.number(),
  region: z.object({ x0: z.number(), y0: z.number(), x1: z.number(), y1: z.number() }).optional(),
});

const lineSchema = z.union([predictionSchema, z.object({ path: z.string(), error: z.string() })]);

export type Prediction = z.infer<typeof predictionSchema>;

/**
 * Runs `galbe analyse` from the repository root and pairs each photo with its prediction.
 * Throws if a photo cannot be analysed, since dropping it would bias the figures.
 */
export function analysePhotos<Photo extends { readonly path: string }>(
  photos: readonly Photo[],
): { photo: Photo; prediction: Prediction }[] {
  const results = [];
  for (let start = 0; start < photos.length; start += BATCH_SIZE) {
    const batch = photos.slice(start, start + BATCH_SIZE);
    const lines = execFileSync(
      'go',
      ['-C', 'server', 'run', './cmd/galbe', 'analyse', ...batch.map((photo) => photo.path)],
      { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] },
    ).split('\n');
    results.push(
      ...batch.map((photo, index) => ({ photo, prediction: parsePrediction(lines[index] ?? '') })),
    );
  }
  return results;
}

function parsePrediction(line: string): Prediction {
  const result = lineSchema.parse(JSON.parse(line));
  if ('error' in result) {
    throw new Error(`galbe analyse failed on ${result.path}: ${result.error}`);
  }
  return result;
}
