import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import type { Prediction } from './analyse';
import type { LabelledPhoto } from './manifest';
import { computeScore, metrics, type Result } from './metrics';

function createResult(photo: Partial<LabelledPhoto>, prediction: Partial<Prediction> = {}): Result {
  return {
    photo: {
      path: 'photo.jpg',
      split: 'validation',
      source: 'source',
      isVehicle: true,
      isUndamaged: false,
      damageTypes: ['dent'],
      primaryType: 'dent',
      severity: undefined,
      boxes: [],
      ...photo,
    },
    prediction: {
      isVehicle: true,
      damageType: 'dent',
      severity: 1,
      confidence: 0.9,
      ...prediction,
    },
  };
}

const ONE_SUCCESS = { successCount: 1, totalCount: 1 };
const ONE_FAILURE = { successCount: 0, totalCount: 1 };
const NOT_SCORED = { successCount: 0, totalCount: 0 };

test('a secondary type counts as a correct type', () => {
  const result = createResult({ damageTypes: ['dent', 'scratch'] }, { damageType: 'scratch' });

  assert.deepEqual(computeScore(metrics.type, [result]), ONE_SUCCESS);
});

test('a dent that is called by its secondary type counts as a missed dent', () => {
  const result = createResult({ damageTypes: ['dent', 'scratch'] }, { damageType: 'scratch' });

  assert.deepEqual(computeScore(metrics.dentRecall, [result]), ONE_FAILURE);
});

test('a photo of unknown type is not scored on type', () => {
  const result = createResult({ damageTypes: [], primaryType: undefined });

  assert.deepEqual(computeScore(metrics.type, [result]), NOT_SCORED);
});

test('confident predictions start at a confidence of 0.5', () => {
  const results = [createResult({}, { confidence: 0.5 }), createResult({}, { confidence: 0.49 })];

  assert.deepEqual(computeScore(metrics.confidentType, results), ONE_SUCCESS);
});

describe('region', () => {
  const boxes = [{ x0: 0.1, y0: 0.1, x1: 0.3, y1: 0.3 }];

  test('is correct when its centre is in a labelled box', () => {
    const result = createResult({ boxes }, { region: { x0: 0, y0: 0, x1: 0.4, y1: 0.4 } });

    assert.deepEqual(computeScore(metrics.region, [result]), ONE_SUCCESS);
  });

  test('is incorrect when it only overlaps a labelled box', () => {
    const result = createResult({ boxes }, { region: { x0: 0, y0: 0, x1: 1, y1: 1 } });

    assert.deepEqual(computeScore(metrics.region, [result]), ONE_FAILURE);
  });

  test('is incorrect when it is absent', () => {
    assert.deepEqual(computeScore(metrics.region, [createResult({ boxes })]), ONE_FAILURE);
  });
});
