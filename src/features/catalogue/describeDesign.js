import { formatWeight } from '../../utils/format';

/** Returns "22K · ≈ 8.740 g": the weight of a finished piece varies a little. */
export const describeDesign = design =>
  `${design.purity} · ≈ ${formatWeight(design.netWeight)}`;

/** Returns the accessibility label of a control that opens `design`. */
export const getDesignLabel = design => `${design.designNo}, ${design.name}`;
