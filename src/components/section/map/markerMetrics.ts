import {SIZES} from '../../../theme/metrics';

export type MarkerImageName = 'pin' | 'selectedPin' | 'userPosition';

export interface MarkerMetrics {
  /** Width and height in dp. */
  size: number;
  /** Where the marked position lies, as a fraction of the height from the top. */
  anchorY: number;
  zIndex: number;
}

const CLUSTER_BASE_SIZE_DP = 40;
const CLUSTER_SIZE_PER_DIGIT_DP = 7;

/** The user's position is at the back, so that it never takes a tap from a pin. */
export const IMAGE_MARKER_METRICS: Record<MarkerImageName, MarkerMetrics> = {
  userPosition: {size: 36, anchorY: 0.5, zIndex: 1},
  pin: {size: 48, anchorY: 1, zIndex: 2},
  selectedPin: {size: 52, anchorY: 1, zIndex: 3},
};

export function getClusterMetrics(localeCount: number): MarkerMetrics {
  const size = CLUSTER_BASE_SIZE_DP + CLUSTER_SIZE_PER_DIGIT_DP * String(localeCount).length;
  return {size: Math.max(size, SIZES.touchTarget), anchorY: 0.5, zIndex: IMAGE_MARKER_METRICS.pin.zIndex};
}
