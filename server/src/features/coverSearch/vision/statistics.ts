/** Without `weights`, every value has the same weight. */
export function computeMean(values: number[], weights?: number[]): number {
  let sum = 0;
  let weightSum = 0;
  for (let index = 0; index < values.length; index++) {
    const weight = weights?.[index] ?? 1;
    sum += (values[index] ?? 0) * weight;
    weightSum += weight;
  }
  return sum / weightSum;
}

export function computeCovariance(first: number[], second: number[], weights?: number[]): number {
  const products = first.map((value, index) => value * (second[index] ?? 0));
  return computeMean(products, weights) - computeMean(first, weights) * computeMean(second, weights);
}
