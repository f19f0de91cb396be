// One departure or arrival in an airport's schedule.
export interface FlightMovement {
  id: string;
  icao: string;
  direction: 'departure' | 'arrival';
  scheduled: number;
  flightNo: string;
  otherIcao: string;
  status: string;
}
