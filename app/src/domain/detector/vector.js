import { clamp } from '../../helpers/math';

export const getMagnitude = ({ x, y, z }) => Math.hypot(x, y, z);

export const getAngleDegrees = (first, second) => {
  const dotProduct = first.x * second.x + first.y * second.y + first.z * second.z;
  const cosine = dotProduct / (getMagnitude(first) * getMagnitude(second));
  // Rounding can take the cosine of parallel vectors outside the domain of Math.acos.
  return (Math.acos(clamp(cosine, -1, 1)) * 180) / Math.PI;
};
