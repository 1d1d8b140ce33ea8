import { isEqual, uniqWith } from 'es-toolkit';

interface FlightAirports<Airport> {
  departure: Airport;
  arrival: Airport;
  alternates: NonNullable<Airport>[];
}

/** Swaps departure and arrival. An alternate that means a return to the departure keeps that meaning. */
export function reverseAirports<Airport>({
  departure,
  arrival,
  alternates,
}: FlightAirports<Airport>): FlightAirports<Airport> {
  return {
    departure: arrival,
    arrival: departure,
    alternates: uniqWith(
      alternates.map((alternate) => (arrival && isEqual(alternate, departure) ? arrival : alternate)),
      isEqual,
    ),
  };
}
