/**
 * Decides which pass the walker is on where a trail visits one spot more than once. This is one
 * step of the Viterbi algorithm: each projection of a fix is scored by the cheapest way to reach
 * it from the projections of the previous fix. Costs are in metres of unexplained movement.
 */
import { findNearestProjection, type Projection } from './polyline';

/** Changing pass costs as much as walking this far backwards, which GPS drift does not reach. */
const MIN_JUMP_COST = 45;
const JUMP_COST_PER_ACCURACY_M = 4;
/** Makes a jump prefer the next pass ahead, as after a period without fixes. */
const SKIPPED_PASS_COST = 20;
/** Below 1, because GPS noise distorts every single step. */
const STEP_MISMATCH_WEIGHT = 0.5;
/** GPS cannot separate two passes that are closer together than this. */
const LATERAL_TOLERANCE_M = 10;
/** Fixes closer together than this repeat the same GPS error, so their lateral cost is reduced. */
const INDEPENDENT_STEP_M = 10;
/** Bounds the work per fix on a recorded track, whose jitter yields many projections. */
const MAX_HYPOTHESIS_COUNT = 8;

export interface Hypothesis {
  offsetM: number;
  cost: number;
}

export interface Observation {
  /** Ordered by `offsetM`; at least one. */
  projections: Projection[];
  /** How far the walker is expected to have moved since the previous fix. */
  expectedStepM: number;
  accuracyM: number;
}

function computeStepCost(stepM: number, expectedStepM: number): number {
  const backwardM = Math.max(0, -stepM);
  return backwardM + STEP_MISMATCH_WEIGHT * Math.abs(Math.abs(stepM) - expectedStepM);
}

/** Returns the hypotheses after `observation`, the most likely first and with a cost of 0. */
export function advanceHypotheses(
  hypotheses: Hypothesis[],
  { projections, expectedStepM, accuracyM }: Observation,
): Hypothesis[] {
  const currentOffsetM = hypotheses[0]?.offsetM ?? 0;
  const nextPass = projections.find(({ offsetM }) => offsetM >= currentOffsetM);
  const jumpCost = Math.max(MIN_JUMP_COST, JUMP_COST_PER_ACCURACY_M * accuracyM);
  const toleratedDistanceM =
    findNearestProjection(projections).distanceM + Math.max(LATERAL_TOLERANCE_M, accuracyM);
  const lateralWeight = Math.min(1, expectedStepM / INDEPENDENT_STEP_M);

  const ranked = projections
    .map(projection => {
      const { offsetM, distanceM } = projection;
      const transitionCost = Math.min(
        projection === nextPass ? jumpCost : jumpCost + SKIPPED_PASS_COST,
        ...hypotheses.map(
          from => from.cost + computeStepCost(offsetM - from.offsetM, expectedStepM),
        ),
      );
      const lateralCost = lateralWeight * Math.max(0, distanceM - toleratedDistanceM);
      return { offsetM, cost: transitionCost + lateralCost };
    })
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_HYPOTHESIS_COUNT);

  return ranked.map(({ offsetM, cost }) => ({ offsetM, cost: cost - ranked[0].cost }));
}
