import * as z from 'zod';

const EARTH_RADIUS_METERS = 6_371_000;
export const METERS_PER_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function getMetersPerLngDegree({ lat }: Coordinates): number {
  return METERS_PER_DEGREE * Math.cos(toRadians(lat));
}

/** Returns the haversine distance between `from` and `to`. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the point `northMeters` north and `eastMeters` east of `origin`, on a flat-earth model. */
export function offsetCoordinates(
  origin: Coordinates,
  northMeters: number,
  eastMeters = 0,
): Coordinates {
  return {
    lat: origin.lat + northMeters / METERS_PER_DEGREE,
    lng: origin.lng + eastMeters / getMetersPerLngDegree(origin),
  };
}
