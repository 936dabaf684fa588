declare module 'magvar' {
  /** Declination in degrees; `when` is a decimal year or a date. */
  export function magvar(
    latitude: number,
    longitude: number,
    altitudeKm?: number,
    when?: number | Date,
  ): number;
}
