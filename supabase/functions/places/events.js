import { z } from 'zod';
import { callAsCaller } from '../_shared/database.js';

const point = { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) };
const optionalPoint = { lat: point.lat.nullish(), lng: point.lng.nullish() };
const area = { north: z.number(), south: z.number(), east: z.number(), west: z.number() };
// The database checks the filters, since they also reach it without passing here.
const search = { radiusKm: z.number().positive().nullish(), filters: z.looseObject({}).nullish() };

const publicRead = (sqlFunction, shape, argumentsFrom) => ({
  caller: 'anyone',
  input: z.object(shape),
  run: ({ input, request }) => callAsCaller(request, sqlFunction, argumentsFrom(input)),
});

const withPlace = ({ lat, lng, radiusKm, ...others }) => ({ ...others, place: { lat, lng, radiusKm } });
const withArea = ({ north, south, east, west, ...others }) =>
  withPlace({ ...others, area: { north, south, east, west } });

export const eventRoutes = {
  nearby: publicRead('search_events', { ...point, ...search, after: z.string().nullish() }, withPlace),
  counts: publicRead('count_events', { ...point, ...search }, withPlace),
  loosen: publicRead('loosen_search', { ...point, ...search }, withPlace),
  home: publicRead('home_rows', optionalPoint, withPlace),
  map: publicRead('map_events', { ...area, ...optionalPoint, ...search }, withArea),
};
