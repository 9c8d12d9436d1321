/**
 * Maps `values` from 0 to 1 to points centered in equal columns, in reading order. Returns one
 * array of points for each run of consecutive non-null values, so that a null leaves a gap.
 */
export function listLineSegments(values, { width, top, bottom, direction }) {
  const columnWidth = width / values.length;
  const segments = [[]];
  for (const [index, value] of values.entries()) {
    if (value === null) {
      segments.push([]);
      continue;
    }
    const startOffset = (index + 0.5) * columnWidth;
    segments.at(-1).push({
      x: direction === 'rtl' ? width - startOffset : startOffset,
      y: bottom - value * (bottom - top),
    });
  }
  return segments.filter(points => points.length > 0);
}

/** Builds an SVG path that is horizontal at each of `points`, so that it overshoots no value. */
export function buildLinePath(points) {
  const commands = points.map(({ x, y }, index) => {
    if (index === 0) return `M${x} ${y}`;
    const previousPoint = points[index - 1];
    const controlX = (previousPoint.x + x) / 2;
    return `C${controlX} ${previousPoint.y} ${controlX} ${y} ${x} ${y}`;
  });
  return commands.join('');
}

/** Builds the SVG path of the area between the line through `points` and the y value `bottom`. */
export function buildAreaPath(points, bottom) {
  return `${buildLinePath(points)}V${bottom}H${points[0].x}Z`;
}
