export function calculateDotProduct(first: Float32Array, second: Float32Array): number {
  const length = first.length;
  let sum = 0;
  for (let index = 0; index < length; index++) sum += (first[index] ?? 0) * (second[index] ?? 0);
  return sum;
}
